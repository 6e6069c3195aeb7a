/** The web build is served by its own API. */
export const API_ADDRESS = '/api';
