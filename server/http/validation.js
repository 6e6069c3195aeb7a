import { check } from '#rules/schemas/check.js';
import { isUuid } from '#rules/schemas/fields.js';
import { invalidInput, notFound } from '../refusal.js';

/** The cleaned values, or a 422 that names each field at fault. */
export function validated(schema, input, context) {
  const { values, problems } = check(schema, input, context);
  if (problems) throw invalidInput(problems);
  return values;
}

/** Lets routes give yup schemas as `schema.body` and `schema.querystring`. */
export const yupCompiler =
  ({ schema }) =>
  (input) => {
    const { values, problems } = check(schema, input);
    return problems ? { error: invalidInput(problems) } : { value: values };
  };

/** Path parameters named `id` or `…Id` are UUIDs; anything else there names nothing. */
export async function refuseMalformedIds({ params }) {
  for (const name in params) {
    if (/^id$|Id$/.test(name) && !isUuid(params[name])) throw notFound();
  }
}
