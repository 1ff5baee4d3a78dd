import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that collects what it receives in `mails`. */
export async function startSmtpInbox() {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      simpleParser(stream).then(({ to, subject, text }) => {
        mails.push({ to: to.text, subject, text });
        done();
      }, done);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
