import { array, object } from 'yup';
import { digits, uuid } from './accounts.js';
import { REQUIRED } from './check.js';
import { line } from './fields.js';

export const LINK_CODE_LENGTH = 12;

export const linkSchema = object({
  code: line(40).required(REQUIRED),
  customerNumber: line(40).required(REQUIRED),
});

export const linkCodeSchema = object({ linkCode: digits(LINK_CODE_LENGTH) });

export const resendLinkSchema = object({ attemptId: uuid() });

export const offeredSchema = object({ ids: array(uuid()).required(REQUIRED).min(1, REQUIRED) });
