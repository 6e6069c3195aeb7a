import { ValidationError } from 'yup';

// A problem is a text in both languages, so that one schema serves the form and the server.
export const REQUIRED = { en: 'Fill this in', hr: 'Ispunite ovo polje' };
export const INVALID = { en: 'This value is not valid', hr: 'Ova vrijednost nije ispravna' };

/** yup casts objects to strings and lets NUL through, which PostgreSQL cannot store. */
function isAcceptable(value, field) {
  if (typeof value === 'string') return !value.includes('\0');
  return value === null || typeof value !== 'object' || ['array', 'mixed'].includes(field.type);
}

/**
 * Checks input against a yup object schema. Answers `{ values }`, cleaned, or `{ problems }`,
 * the first problem of each field. Keys that the schema does not name are dropped.
 */
export function check(schema, input, context) {
  const known = {};
  const problems = {};
  for (const [name, field] of Object.entries(schema.fields)) {
    const value = input?.[name];
    if (!isAcceptable(value, field)) problems[name] = INVALID;
    else if (value !== undefined) known[name] = value;
  }
  try {
    const values = schema.validateSync(known, { abortEarly: false, context });
    if (Object.keys(problems).length === 0) return { values };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    for (const { path, errors } of error.inner) {
      // yup's own messages echo the value, which may be a password.
      problems[path] ??= typeof errors[0] === 'string' ? INVALID : errors[0];
    }
  }
  return { problems };
}
