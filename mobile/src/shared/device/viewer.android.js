import { startActivityAsync } from 'expo-intent-launcher';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Answers false on a phone with no viewer. Android's share sheet lists only ways to send a file. */
export const viewFile = ({ contentUri }, type) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    type,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).then(
    () => true,
    () => false,
  );
