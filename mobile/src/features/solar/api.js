import { endpoints } from '../../shared/api/endpoints';
import { download } from '../../shared/profiles/calls';

export const fetchSolar = async (client) => (await client.get(endpoints.solar)).data;

export const fetchDocument = async (client, { id, name, contentType }) => ({
  name,
  mimeType: contentType,
  content: await download(client, endpoints.solarDocument(id)),
});
