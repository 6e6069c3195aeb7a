import { billFileName } from '@utility-account/rules/billFile.js';
import { endpoints } from '../../shared/api/endpoints';
import { download } from '../../shared/profiles/calls';

export const fetchBills = async (client, meterId) =>
  (await client.get(endpoints.meterBills(meterId))).data.bills;

export const fetchPdf = async (client, bill) => ({
  name: billFileName(bill, 'pdf'),
  mimeType: 'application/pdf',
  content: await download(client, endpoints.billPdf(bill.id)),
});
