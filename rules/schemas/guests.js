import { object } from 'yup';
import { email } from './fields.js';

export const invitationSchema = object({ email: email() });
