import { array, object } from 'yup';
import { REQUIRED } from './check.js';
import { digits, line, uuid } from './fields.js';

export const LINK_CODE_LENGTH = 12;

export const linkSchema = object({
  code: line(40).required(REQUIRED),
  customerNumber: line(40).required(REQUIRED),
});

export const linkCodeSchema = object({ linkCode: digits(LINK_CODE_LENGTH) });

export const resendLinkSchema = object({ attemptId: uuid() });

export const offeredSchema = object({ ids: array(uuid()).required(REQUIRED).min(1, REQUIRED) });
