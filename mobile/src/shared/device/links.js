import * as Linking from 'expo-linking';

let taken = null;

/** Android repeats the first link when it rebuilds the screen, as for a new text size. */
export async function launchUrl() {
  const url = await Linking.getInitialURL();
  if (url === taken) return null;
  taken = url;
  return url;
}

export function watchUrls(listener) {
  const watch = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => watch.remove();
}
