import { multipartOf } from '../../entities/attachment/multipart';
import { endpoints } from '../../shared/api/endpoints';

export const fetchRequests = async (client) => (await client.get(endpoints.requests)).data;

export const sendRequest = async (client, values) =>
  (await client.post(endpoints.requests, multipartOf(values))).data.request;
