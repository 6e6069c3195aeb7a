import { join, resolve } from 'node:path';

const NEEDED_TO_SERVE = [
  'SMTP_URL',
  'MAIL_FROM',
  'SUPPLIER_NAME',
  'SUPPLIER_STREET',
  'SUPPLIER_PLACE',
];

/** Reads the settings, and throws one error that names everything wrong with them. */
export function readConfig(env, { serving = false } = {}) {
  const faults = [];
  const text = (name) => env[name]?.trim() || undefined;
  const whole = (name, fallback, max = Number.MAX_SAFE_INTEGER) => {
    const value = text(name) ?? String(fallback);
    if (!/^\d+$/.test(value) || Number(value) > max) {
      faults.push(`${name} must be a whole number up to ${max}`);
    }
    return Number(value);
  };
  const url = (name, ...schemes) => {
    const value = text(name);
    if (value && !schemes.some((scheme) => value.startsWith(`${scheme}://`))) {
      faults.push(`${name} must start with ${schemes.join(':// or ')}://`);
    }
    return value;
  };

  const dataDir = resolve(text('DATA_DIR') ?? 'data');
  const config = {
    host: text('HOST') ?? '127.0.0.1',
    port: whole('PORT', 3000, 65535),
    publicUrl: url('PUBLIC_URL', 'https', 'http')?.replace(/\/$/, ''),
    trustProxy: text('TRUST_PROXY') ?? false,
    rateLimit: whole('RATE_LIMIT', 6000),
    logLevel: text('LOG_LEVEL') ?? 'info',
    dataDir,
    sqliteFile: join(dataDir, 'utility-account.sqlite'),
    databaseUrl: url('DATABASE_URL', 'postgres', 'postgresql'),
    smtpUrl: url('SMTP_URL', 'smtp', 'smtps'),
    mailFrom: text('MAIL_FROM'),
    supplier: {
      name: text('SUPPLIER_NAME'),
      street: text('SUPPLIER_STREET'),
      place: text('SUPPLIER_PLACE'),
      phone: text('SUPPLIER_PHONE'),
      email: text('SUPPLIER_EMAIL'),
      privacyUrl: url('PRIVACY_URL', 'https', 'http'),
    },
  };
  if (serving) {
    faults.push(...NEEDED_TO_SERVE.filter((name) => !text(name)).map((n) => `${n} is not set`));
  }
  if (faults.length > 0) throw new Error(`Check the settings:\n  ${faults.join('\n  ')}`);
  return config;
}
