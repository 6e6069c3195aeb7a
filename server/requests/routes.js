import { boolean, mixed, object, string } from 'yup';
import { DOCUMENTS } from '#rules/attachments.js';
import { REQUIRED } from '#rules/schemas/check.js';
import { acceptUploads } from '../files/uploads.js';
import { showResidence } from './addressChange.js';
import { requestsOf } from './list.js';
import { REQUEST_TYPES, submitRequest } from './submit.js';

// Each type checks its own fields, once it is known that the user may send it.
const body = object({
  type: string().oneOf(Object.keys(REQUEST_TYPES)).required(REQUIRED),
  submissionKey: string().max(64),
  street: string(),
  houseNumber: string(),
  postcode: string(),
  city: string(),
  meterId: string()
    .lowercase()
    .uuid()
    .when('type', { is: 'ownershipTransfer', then: (id) => id.required(REQUIRED) }),
  newOwnerName: string(),
  newOwnerOib: string(),
  transferDate: string(),
  valueHigh: mixed().nullable(),
  valueLow: mixed().nullable(),
  meterReplaced: boolean(),
});

export async function routes(api, ctx) {
  await acceptUploads(api, DOCUMENTS);

  api.get(
    '/requests',
    { schema: { summary: "The user's requests, newest first, and their residential address" } },
    async ({ user }) => {
      const [requests, residence] = await Promise.all([
        requestsOf(ctx, user),
        showResidence(ctx, user),
      ]);
      return { requests, ...residence };
    },
  );

  api.post(
    '/requests',
    {
      schema: {
        summary: 'Ask for an address change or an ownership transfer, as multipart with 1–2 files',
        body,
        files: [DOCUMENTS.field],
      },
    },
    async ({ user, body, uploads }, reply) =>
      reply.status(201).send({ request: await submitRequest(ctx, user, body, uploads) }),
  );
}
