import { endpoints } from '../../shared/api/endpoints';
import { NotificationService } from '../../shared/device/notifications';

export const savePrefs = async (client, toggles) =>
  client.put(endpoints.prefs, { ...toggles, pushToken: await NotificationService.getToken() });

export const requestDeletion = (client) => client.post(endpoints.deletion);
