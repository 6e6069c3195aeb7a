/** Takes the address out of the bar, since it may hold a secret and must not open twice. */
export async function launchUrl() {
  const { href } = location;
  history.replaceState(null, '', '/');
  return href;
}

/** In a browser, a link always loads the page anew. */
export const watchUrls = () => () => {};
