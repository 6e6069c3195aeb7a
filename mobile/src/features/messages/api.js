import { endpoints } from '../../shared/api/endpoints';

export const fetchOlder = async (client, before) =>
  (await client.get(endpoints.messages, { params: { before } })).data;

/** A message may have left the inbox since it was read, as when its meter is unlinked. */
export const markRead = (client, id) =>
  client.patch(endpoints.messages, { ids: [id] }).catch((error) => {
    if (error.status !== 404) throw error;
  });
