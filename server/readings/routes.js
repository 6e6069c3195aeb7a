import { boolean, mixed, object, string } from 'yup';
import { METER_PHOTO } from '#rules/attachments.js';
import { REQUIRED } from '#rules/schemas/check.js';
import { acceptUploads } from '../files/uploads.js';
import { authorizeWithReadings } from './history.js';
import { submitReading } from './submit.js';

// How the values are read depends on the meter, so `submitReading` checks them.
const body = object({
  meterId: string().lowercase().uuid().required(REQUIRED),
  valueHigh: mixed().nullable(),
  valueLow: mixed().nullable(),
  meterReplaced: boolean(),
});

export async function routes(api, ctx) {
  await acceptUploads(api, METER_PHOTO);

  api.get(
    '/meters/:id/readings',
    { schema: { summary: "A contract's readings, newest first" } },
    async ({ user, params }) => {
      const { readings } = await authorizeWithReadings(ctx, user, params.id, 'viewAsHolder');
      return { readings };
    },
  );

  api.post(
    '/readings',
    {
      schema: {
        summary: 'Submit a reading, as JSON or as multipart with a photo',
        body,
        files: [METER_PHOTO.field],
      },
    },
    async ({ user, body, uploads }, reply) =>
      reply.status(201).send({ reading: await submitReading(ctx, user, body, uploads) }),
  );
}
