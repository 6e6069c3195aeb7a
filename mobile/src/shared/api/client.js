import { API_ADDRESS } from '../config/apiAddress';
import { currentLanguage } from '../i18n/language';
import { ApiError } from './errors';
import { send } from './http';

const PATIENCE_MS = 15_000;
/** An upload counts as sent once the phone has buffered it, which can be long before it arrives. */
const LAST_BYTES_MS = 60_000;

/** An upload may take as long as it needs, but may stand still no longer than any other call. */
function upload(request) {
  const controller = new AbortController();
  let timer;
  const restart = ({ progress } = {}) => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), progress === 1 ? LAST_BYTES_MS : PATIENCE_MS);
  };
  restart();
  const watched = { timeout: 0, signal: controller.signal, onUploadProgress: restart };
  return send({ ...request, ...watched }).finally(() => clearTimeout(timer));
}

/**
 * Calls in the manner of axios, with the rules for every one. A profile's client takes `readToken`,
 * and `onRefusedToken(token)` for a 401. A response has the `token` that it was asked with, and a
 * failure rejects with an ApiError.
 */
export function createClient({ readToken, onRefusedToken } = {}) {
  async function call(method, url, { headers, ...options } = {}) {
    let token;
    try {
      token = await readToken?.();
      const request = {
        method,
        url,
        baseURL: API_ADDRESS,
        timeout: PATIENCE_MS,
        headers: {
          ...headers,
          'Accept-Language': currentLanguage(),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        ...options,
      };
      return { ...(await (request.data instanceof FormData ? upload : send)(request)), token };
    } catch ({ response }) {
      if (response?.status === 401) await onRefusedToken?.(token);
      throw new ApiError(response);
    }
  }
  const withBody = (method) => (url, data, options) => call(method, url, { data, ...options });
  return {
    get: (url, options) => call('get', url, options),
    delete: (url) => call('delete', url),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
  };
}

/** For calls that belong to nobody yet, such as signing in. */
export const publicClient = createClient();
