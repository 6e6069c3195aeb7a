import { endpoints } from '../../shared/api/endpoints';

export const saveDelivery = (client, { contractId, ...choice }) =>
  client.put(endpoints.delivery(contractId), choice);
