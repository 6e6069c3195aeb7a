import { array, boolean, object, string } from 'yup';
import { TOGGLES } from '../messages.js';
import { REQUIRED } from './check.js';

const messageId = () => string().uuid();

export const messagePageSchema = object({ before: messageId() });

export const readMessagesSchema = object({
  ids: array(messageId().required()).strict().required(REQUIRED).min(1).max(100),
});

/** Whatever is left out stays as it is. */
export const prefsSchema = object({
  ...Object.fromEntries(TOGGLES.map((toggle) => [toggle, boolean()])),
  pushToken: string().max(4096).nullable(),
});
