import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { AxiosError, AxiosHeaders } from 'axios';

// The real API runs in a child process. This is the wire to it, with switches that break it.

function exchange(method, path, headers, body) {
  return new Promise((resolve, reject) => {
    request(process.env.STAND_IN_URL + path, { method, headers, agent: false }, async (answer) =>
      resolve({ status: answer.statusCode, headers: answer.headers, bytes: await buffer(answer) }),
    )
      .on('error', reject)
      .end(body);
  });
}

async function post(path, body) {
  const json = { 'content-type': 'application/json' };
  const { bytes } = await exchange('POST', path, json, JSON.stringify(body));
  return bytes.length > 0 ? JSON.parse(bytes) : undefined;
}

const refusal = (status, code, message) => async () => ({
  status,
  headers: {},
  bytes: JSON.stringify({ code, message }),
});

const FAILURES = {
  unreachable: (config) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config)),
  slow: (config) =>
    new Promise((resolve, reject) => {
      setTimeout(() => reject(new AxiosError('timeout', 'ECONNABORTED', config)), config.timeout);
    }),
  serverError: refusal(500, 'server_error', 'Something went wrong on our side. Try again.'),
  refused: refusal(422, 'invalid', 'The server refuses this'),
  expired: refusal(401, 'session_expired', 'Sign in again'),
};

let failure = null;
let holds = [];
const underWay = new Set();

async function carry(config) {
  const query = new URLSearchParams(config.params).toString();
  const path = `/api${config.url}${query && `?${query}`}`;
  const call = {
    method: config.method.toUpperCase(),
    url: config.url,
    token: config.headers.get('Authorization')?.replace('Bearer ', ''),
  };
  standIn.calls.push(call);
  const hold = holds.find(({ matches }) => matches(call));
  holds = holds.filter((each) => each !== hold);

  // As a real adapter does, send no content type without content.
  const headers = new AxiosHeaders(config.headers);
  if (config.data === undefined) headers.delete('Content-Type');
  const sending =
    FAILURES[failure]?.(config) ?? exchange(call.method, path, headers.toJSON(), config.data);
  if (failure !== 'slow') underWay.add(sending);
  const answer = await sending.finally(() => underWay.delete(sending));
  if (hold) await hold.keep();

  const data = config.responseType === 'arraybuffer' ? answer.bytes : String(answer.bytes);
  const response = { status: answer.status, headers: answer.headers, data, config };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
}

export const standIn = {
  adapter: carry,

  /** Every call that the app has made: `{ method, url, token }`. */
  calls: [],

  /** Invents a household, with the options of the server's `addHousehold`. */
  household: (wanted = {}) => post('/stand-in/household', wanted),

  /** Another `{ token, endSecret, user }` for a household. */
  signIn: ({ email, password }) => post('/api/auth/login', { email, password }),

  /** Ends a session on the server, so that its next call gets a real 401. */
  endSession: ({ endSecret }) => post('/api/auth/logout', { endSecret }),

  changeRow: (table, id, changes) => post('/stand-in/row', { table, id, changes }),

  /** Puts messages in inboxes, as the server's `sendMessages` takes them. */
  sendMessages: (messages) => post('/stand-in/messages', messages),

  /** 'slow', 'unreachable', 'serverError', 'refused' or 'expired' for every call; null for none. */
  fail: (mode) => void (failure = mode),

  /** Keeps back the answer to the next call that `matches`, until `release()` or `lose()`. */
  hold(matches) {
    let release, refuse, arrive;
    const released = new Promise((...ends) => ([release, refuse] = ends));
    const arrived = new Promise((resolve) => (arrive = resolve));
    holds.push({ matches, keep: () => (arrive(), released) });
    return { arrived, release, lose: () => refuse(new AxiosError('Network Error', 'ERR_NETWORK')) };
  },

  /** Resolves once the server has answered all that is under way. */
  answered: () => Promise.allSettled(underWay),
  isBusy: () => underWay.size > 0,

  reset() {
    [failure, holds, standIn.calls] = [null, [], []];
  },
};
