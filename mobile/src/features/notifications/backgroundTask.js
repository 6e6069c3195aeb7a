import { defineBackgroundTask } from '../../shared/device/backgroundTask';
import { loadProfiles } from '../../shared/profiles/load';
import { refreshProfiles } from '../../shared/profiles/refresh';
import { updateNotifications } from './update';

defineBackgroundTask(async () => {
  await loadProfiles();
  await refreshProfiles();
  await updateNotifications();
});
