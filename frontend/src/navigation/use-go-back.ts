import { useAppNavigation } from './routes';

/** Returns a function that closes the screen. On Trees, which has no parent, it mounts the screen afresh. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ index: 0, routes: [{ name: 'Trees' }] });
  };
}
