import { endpoints } from '../../shared/api/endpoints';

const posting = (path) => async (client, body) => (await client.post(path, body)).data;

export const link = posting(endpoints.link);
export const confirmLink = posting(endpoints.confirmLink);
export const resendLinkCode = posting(endpoints.resendLinkCode);
export const linkByCode = posting(endpoints.linkByCode);
export const linkOffered = posting(endpoints.linkOffered);

export const fetchOffered = async (client) =>
  (await client.get(endpoints.offeredMeters)).data.offered;
