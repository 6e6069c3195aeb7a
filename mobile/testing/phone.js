// What the mocked native modules hold, for tests to arrange and inspect.

export const phone = {
  secrets: new Map(),
  /** Shared files by path, such as `cache/profiles/USER_ID/NAME`. */
  files: new Map(),
  languages: ['en-GB'],
  launchUrl: null,
  urlListeners: new Set(),

  openUrl: (url) => phone.urlListeners.forEach((listener) => listener({ url })),

  reset() {
    phone.secrets.clear();
    phone.files.clear();
    Object.assign(phone, { languages: ['en-GB'], launchUrl: null });
  },
};

export const secureStore = {
  getItemAsync: jest.fn(async (key) => phone.secrets.get(key) ?? null),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error('Not storable');
    phone.secrets.set(key, value);
  },
  deleteItemAsync: jest.fn(async (key) => void phone.secrets.delete(key)),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get paths() {
    return [...phone.files.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
  }
  get contentUri() {
    return `content://${this.uri}`;
  }
  get exists() {
    return this.paths.length > 0;
  }
  create() {}
  write(content) {
    phone.files.set(this.uri, content);
  }
  delete() {
    this.paths.forEach((path) => phone.files.delete(path));
  }
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };

export const linking = {
  getInitialURL: async () => phone.launchUrl,
  addEventListener(type, listener) {
    phone.urlListeners.add(listener);
    return { remove: () => phone.urlListeners.delete(listener) };
  },
};

export const localization = {
  getLocales: () => phone.languages.map((languageTag) => ({ languageTag })),
};
