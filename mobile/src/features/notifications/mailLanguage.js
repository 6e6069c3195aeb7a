import { setProfileSetting } from '../../shared/profiles/rows';
import { clientOf } from '../../shared/profiles/refresh';
import { findProfile, signedInProfiles } from '../../shared/profiles/store';
import { tellLanguage } from './api';

// Mail follows the app's language. A change made offline waits for each profile's next refresh.

export const noteNewLanguage = () =>
  signedInProfiles().forEach(({ userId }) => setProfileSetting(userId, 'hasNewLanguage', true));

export async function sendNewLanguage(userId) {
  if (!findProfile(userId)?.settings.hasNewLanguage) return;
  await tellLanguage(clientOf(userId));
  await setProfileSetting(userId, 'hasNewLanguage', false);
}
