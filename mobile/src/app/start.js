import { focusManager, onlineManager } from '@tanstack/react-query';
import { launchLink, startNotifications } from '../features/notifications/start';
import { loadIconFont } from '../shared/device/iconFont';
import { launchUrl, watchUrls } from '../shared/device/links';
import { discardAllPicked } from '../shared/device/pickedFiles';
import { watchOtherTabs, watchPresence } from '../shared/device/presence';
import { holdSplash } from '../shared/device/splash';
import { watchLanguage } from '../shared/i18n/language';
import { dropStrayEntries } from '../shared/profiles/cache';
import { switchProfile } from '../shared/profiles/enter';
import { sendFarewells } from '../shared/profiles/farewells';
import { loadProfiles, reloadProfiles } from '../shared/profiles/load';
import { refreshProfiles } from '../shared/profiles/refresh';
import { rememberedRoutes } from '../shared/profiles/resume';
import { ROW_PREFIX } from '../shared/profiles/rows';
import { currentStage, storedProfiles } from '../shared/profiles/store';
import { inTurn } from '../shared/profiles/turns';
import { openLink, parseLink } from './links';
import { fetchScreens } from './loadScreen';
import { SETTLE_MS } from './settling';

holdSplash();

async function openFirstScreen() {
  const nothing = () => null;
  const [url, tapped] = await Promise.all([
    launchUrl().catch(nothing),
    launchLink().catch(nothing),
    loadProfiles(),
    loadIconFont().catch(nothing),
  ]);
  const link = tapped ?? (url && parseLink(url));
  if (link) return openLink(link);
  const userId = storedProfiles()[0]?.userId;
  return switchProfile(userId, await rememberedRoutes(userId));
}

/** The profile on screen refreshes through its own query; this covers the others. */
function catchUp() {
  if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
  sendFarewells();
  refreshProfiles({ except: currentStage()?.userId });
}

/** Opens the first screen and follows the outside world. Answers a function that stops. */
export function startApp() {
  watchPresence();
  const opening = openFirstScreen();
  // At once, since any later it could take a file that a form has just picked.
  opening.then(discardAllPicked).catch(() => {});
  const stops = [
    startNotifications(),
    focusManager.subscribe(catchUp),
    onlineManager.subscribe(catchUp),
    watchOtherTabs(ROW_PREFIX, reloadProfiles),
    watchUrls((url) => parseLink(url) && opening.then(() => openLink(parseLink(url)))),
    // Messages come from the server in the app's language.
    watchLanguage(() => currentStage() && refreshProfiles()),
  ];
  const settling = setTimeout(async () => {
    await opening;
    catchUp();
    await Promise.allSettled([fetchScreens(), inTurn(dropStrayEntries)]);
  }, SETTLE_MS);

  return () => {
    clearTimeout(settling);
    stops.forEach((stop) => stop());
  };
}
