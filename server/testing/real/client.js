const TIMEOUT_MS = 60_000;

/** Answers `call(method, path, body?, headers?)`, which answers `{ status, body, headers }`. */
export const client = (url, token) => async (method, path, body, headers) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${url}/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answersJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (answersJson ? response.json() : response.arrayBuffer()),
  };
};

/** The body of an answer, so that a refusal is never timed as if it were the work. */
export async function succeeded(answering) {
  const { status, body } = await answering;
  if (status >= 400) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
