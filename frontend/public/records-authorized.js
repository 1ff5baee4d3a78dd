// Hands an OAuth result to the app's tab. Loading the app here would take the database from that tab.
const channel = new BroadcastChannel('kinbough.recordsAuthorization');
channel.onmessage = ({ data: closingMessage }) => {
  document.querySelector('[role=status]').textContent = closingMessage;
  window.close();
};
channel.postMessage(location.hash.slice(1));
history.replaceState(null, '', location.pathname);
