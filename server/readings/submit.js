import { randomUUID } from 'node:crypto';
import { METER_PHOTO } from '#rules/attachments.js';
import { zagrebDay } from '#rules/calendar.js';
import { toThousandths } from '#rules/quantity.js';
import { lastAccepted, readingSentOn } from '#rules/readings.js';
import { readingSchema } from '#rules/schemas/readings.js';
import { isUniqueViolation, write } from '../db/write.js';
import { cleanUploads } from '../files/clean.js';
import { saveFile } from '../files/store.js';
import { validated } from '../http/validation.js';
import { Refusal } from '../refusal.js';
import { authorizeWithReadings, showReading } from './history.js';
import { checkLower } from './lower.js';

/** Carries the day's reading, so that a phone that lost the first answer can show it. */
const alreadySent = (reading) =>
  new Refusal(
    409,
    'already_submitted',
    {
      en: 'A reading for this meter was already sent today. You can send another tomorrow.',
      hr: 'Očitanje ovog brojila danas je već poslano. Novo možete poslati sutra.',
    },
    { details: { reading } },
  );

const insertReading = (ctx, row, photo) =>
  write(ctx, async (ctx) => {
    const photoFileId = photo ? await saveFile(ctx, { ...photo, userId: row.userId }) : null;
    await ctx.db
      .insertInto('readings')
      .values({ ...row, photoFileId })
      .execute();
  });

export async function submitReading(ctx, user, input, uploads) {
  const lookUp = () => authorizeWithReadings(ctx, user, input.meterId, 'change');
  const { contract, readings } = await lookUp();
  const previous = lastAccepted(readings);
  const values = validated(readingSchema(contract, previous), input);

  const readAt = ctx.clock.now();
  const day = zagrebDay(readAt);
  const sent = readingSentOn(readings, day);
  if (sent) throw alreadySent(sent);

  const row = {
    id: randomUUID(),
    contractId: contract.id,
    meteringPointId: contract.meteringPointId,
    userId: user.id,
    source: 'app',
    day,
    readAt,
    valueHigh: toThousandths(values.valueHigh),
    valueLow: values.valueLow === null ? null : toThousandths(values.valueLow),
    state: 'submitted',
    needsReview: checkLower(contract, values, previous),
    rejectReason: null,
  };
  const [photo] = await cleanUploads(uploads, METER_PHOTO, 'meter');
  try {
    await insertReading(ctx, row, photo);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    // The day's reading may be another customer's at this metering point, and is then not shown.
    throw alreadySent(readingSentOn((await lookUp()).readings, day));
  }
  return showReading(row);
}
