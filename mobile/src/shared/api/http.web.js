/** No first screen waits for the server, so a browser need not read axios before it draws one. */
export const send = async (request) => (await import('axios')).default.request(request);
