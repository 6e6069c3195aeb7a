import { object, string } from 'yup';
import { REQUIRED } from './check.js';
import { email } from './fields.js';

export const deliverySchema = object({
  delivery: string().required(REQUIRED).oneOf(['post', 'email']),
  deliveryEmail: string().when('delivery', ([delivery], field) =>
    delivery === 'email' ? email() : field.nullable().strip(),
  ),
});
