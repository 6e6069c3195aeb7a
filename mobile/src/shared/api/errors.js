import { translator } from '../i18n/translate';
import { texts } from '../texts';

/**
 * Every failed call. `kind` is 'unreachable' (no answer in time), 'server' (5xx) or 'refused'
 * (4xx). A refusal has the server's `code`, `message`, `fields` and whole `body`.
 */
export class ApiError extends Error {
  constructor(response) {
    const body = typeof response?.data === 'object' ? response.data : undefined;
    super(body?.message ?? 'The call failed');
    if (!response) this.kind = 'unreachable';
    else this.kind = response.status >= 500 ? 'server' : 'refused';
    Object.assign(this, { status: response?.status, code: body?.code, fields: body?.fields, body });
  }
}

/** A sentence for the person, for any error. */
export function describeError(error) {
  const t = translator(texts);
  if (error.kind === 'refused' && error.code) return error.message;
  if (error.kind === 'unreachable') return t('unreachable');
  return t(error.kind === 'server' ? 'serverFault' : 'unexpected');
}
