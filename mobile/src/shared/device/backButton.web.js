let navigator;

const isArmed = () => history.state === 'back';

window.addEventListener('popstate', () => {
  if (!navigator?.isReady() || !navigator.canGoBack()) return;
  navigator.goBack();
  followBackButton(navigator);
});

/**
 * Keeps one spare history entry, so that the browser's Back goes back a screen. Screens get no
 * addresses of their own: history would then hold one profile's routes after a switch.
 */
export function followBackButton(navigation) {
  navigator = navigation;
  if (navigation.canGoBack() && !isArmed()) history.pushState('back', '');
}
