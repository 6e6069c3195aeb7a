import { object, string } from 'yup';
import { REQUIRED } from './check.js';
import { email } from './fields.js';

export const signInSchema = object({
  email: email(),
  password: string().required(REQUIRED).max(1024),
});
