import { Linking } from 'react-native';

/** Calls `listener(url)` for the link that launched the app, if any, and for each later one. Returns the unsubscriber. */
export function subscribeToLinks(listener) {
  Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
