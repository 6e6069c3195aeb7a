import { isIP } from 'node:net';
import { join, resolve } from 'node:path';

const NEEDED_TO_SERVE = [
  'SMTP_URL',
  'MAIL_FROM',
  'SUPPLIER_NAME',
  'SUPPLIER_STREET',
  'SUPPLIER_PLACE',
];

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug', 'trace'];

// Looser than a customer's address, since a relay may well send from `noreply@localhost`.
const isAddress = (text) => /^[^\s<>@]+@[^\s<>@]+$/.test(text);
const isMailbox = (text) => isAddress(/<(.*)>$/.exec(text)?.[1] ?? text);

function isNetwork(text) {
  const [, address, bits = 1] = /^(.*?)(?:\/(\d+))?$/s.exec(text.trim());
  const width = { 4: 32, 6: 128 }[isIP(address)];
  return text.trim() === 'loopback' || (bits > 0 && bits <= width);
}

/** Readers of single settings, which gather `faults`. No fault quotes a value: it may be secret. */
function readersOf(env) {
  const faults = [];
  const text = (name) => env[name]?.trim() || undefined;
  const checked = (name, isValid, rule) => {
    if (text(name) && !isValid(text(name))) faults.push(`${name} must be ${rule}`);
    return text(name);
  };
  const whole = (name, fallback, min, max) => {
    const isValid = (value) => /^\d+$/.test(value) && value >= min && value <= max;
    return Number(checked(name, isValid, `a whole number from ${min} to ${max}`) ?? fallback);
  };
  const url = (name, ...schemes) => {
    const starts = schemes.map((scheme) => `${scheme}://`);
    const isValid = (value) => starts.some((s) => value.startsWith(s)) && URL.canParse(value);
    return checked(name, isValid, `a well-formed URL that starts with ${starts.join(' or ')}`);
  };
  return { faults, text, checked, whole, url };
}

/** Reads the settings, and throws one error that names everything wrong with them. */
export function readConfig(env, { serving = false } = {}) {
  const { faults, text, checked, whole, url } = readersOf(env);
  const dataDir = resolve(text('DATA_DIR') ?? 'data');
  const config = {
    host: text('HOST') ?? '127.0.0.1',
    port: whole('PORT', 3000, 0, 65535),
    publicUrl: checked(
      'PUBLIC_URL',
      (value) => /^https?:\/\/[^/?#@]+\/?$/.test(value) && URL.canParse(value),
      'an address without a path, such as https://moj.example.com',
    )?.replace(/\/$/, ''),
    trustProxy:
      checked(
        'TRUST_PROXY',
        (value) => value.split(',').every(isNetwork),
        "the proxy's addresses or networks, such as loopback or 10.0.0.0/24, with commas between",
      ) ?? false,
    rateLimit: whole('RATE_LIMIT', 6000, 1, 1e9),
    stallMs: whole('STALL_SECONDS', 60, 1, 3600) * 1000,
    logLevel:
      checked('LOG_LEVEL', (v) => LOG_LEVELS.includes(v), `one of ${LOG_LEVELS.join(', ')}`) ??
      'info',
    dataDir,
    sqliteFile: join(dataDir, 'utility-account.sqlite'),
    databaseUrl: url('DATABASE_URL', 'postgres', 'postgresql'),
    databaseConnections: whole('DATABASE_CONNECTIONS', 10, 2, 1000),
    smtpUrl: url('SMTP_URL', 'smtp', 'smtps'),
    mailFrom: checked('MAIL_FROM', isMailbox, 'an e-mail address, or Name <address>'),
    supplier: {
      name: text('SUPPLIER_NAME'),
      street: text('SUPPLIER_STREET'),
      place: text('SUPPLIER_PLACE'),
      phone: text('SUPPLIER_PHONE'),
      email: checked('SUPPLIER_EMAIL', isAddress, 'an e-mail address'),
      privacyUrl: url('PRIVACY_URL', 'https', 'http'),
    },
  };
  if (serving) {
    faults.push(...NEEDED_TO_SERVE.filter((name) => !text(name)).map((n) => `${n} is not set`));
  }
  if (faults.length > 0) throw new Error(`Check the settings:\n  ${faults.join('\n  ')}`);
  return config;
}
