import { endpoints } from '../../shared/api/endpoints';

export const fetchOlder = async (client, before) =>
  (await client.get(endpoints.messages, { params: { before } })).data;

export const markRead = (client, ids) => client.patch(endpoints.messages, { ids });
