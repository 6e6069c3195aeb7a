import { endpoints } from '../../shared/api/endpoints';

export const fetchGuests = async (client, meterId) =>
  (await client.get(endpoints.guests(meterId))).data.guests;

export const inviteGuest = (client, meterId, body) => client.post(endpoints.guests(meterId), body);

export const revokeGuest = (client, meterId, guestId) =>
  client.delete(endpoints.guest(meterId, guestId));
