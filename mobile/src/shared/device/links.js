import * as Linking from 'expo-linking';

export const launchUrl = () => Linking.getInitialURL();

export function watchUrls(listener) {
  const watch = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => watch.remove();
}
