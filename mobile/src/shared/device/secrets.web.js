// A browser has no secure storage. The server's content policy keeps foreign scripts away.

export const readSecret = async (key) => localStorage.getItem(key);
export const writeSecret = async (key, text) => localStorage.setItem(key, text);
export const deleteSecret = async (key) => localStorage.removeItem(key);
