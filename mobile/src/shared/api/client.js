import axios from 'axios';
import { API_ADDRESS } from '../config/apiAddress';
import { currentLanguage } from '../i18n/language';
import { ApiError } from './errors';

const PATIENCE_MS = 15_000;

/** An upload may take as long as it needs, but may stand still no longer than any other call. */
function limitStalling(request) {
  const controller = new AbortController();
  let timer;
  const restart = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), PATIENCE_MS);
  };
  restart();
  Object.assign(request, {
    timeout: 0,
    signal: controller.signal,
    onUploadProgress: restart,
    onSettled: () => clearTimeout(timer),
  });
}

/**
 * An axios client with the rules for every call. A profile's client takes `readToken`, and
 * `onRefusedToken(token)` for a 401. Failures reject with an ApiError.
 */
export function createClient({ readToken, onRefusedToken } = {}) {
  const client = axios.create({ baseURL: API_ADDRESS, timeout: PATIENCE_MS });

  client.interceptors.request.use(async (request) => {
    request.headers.set('Accept-Language', currentLanguage());
    request.token = await readToken?.();
    if (request.token) request.headers.set('Authorization', `Bearer ${request.token}`);
    if (request.data instanceof FormData) limitStalling(request);
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      response.config.onSettled?.();
      return response;
    },
    async ({ config, response }) => {
      config?.onSettled?.();
      if (response?.status === 401) await onRefusedToken?.(config.token);
      throw new ApiError(response);
    },
  );
  return client;
}

let anonymous;

/** For calls that belong to nobody yet, such as signing in. */
export const publicClient = () => (anonymous ??= createClient());
