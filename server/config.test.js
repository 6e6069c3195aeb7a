import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

test('serving names every missing setting at once', () => {
  assert.throws(
    () => readConfig({ SUPPLIER_NAME: ' ' }, { serving: true }),
    /SMTP_URL.*MAIL_FROM.*SUPPLIER_NAME.*SUPPLIER_STREET.*SUPPLIER_PLACE/s,
  );
});

test('a wrong setting is named, and its value is not repeated', () => {
  const wrong = [
    ['PORT', '70000'],
    ['RATE_LIMIT', '-5'],
    ['LOG_LEVEL', 'loud'],
    ['DATABASE_URL', 'mysql://app:tajna@db/app'],
    ['SMTP_URL', 'smtp://app:taj/na@mail:x'],
    ['MAIL_FROM', 'Primjer Energija'],
    ['PUBLIC_URL', 'https://example.com/moj-racun'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
  ];
  for (const [name, value] of wrong) {
    assert.throws(
      () => readConfig({ [name]: value }),
      ({ message }) => message.includes(`${name} must be`) && !message.includes(value),
    );
  }
});

test('settings are taken as people write them', () => {
  const config = readConfig({
    PUBLIC_URL: 'https://moj.example.com/',
    MAIL_FROM: 'Primjer Energija <racuni@example.com>',
    TRUST_PROXY: 'loopback, 10.0.0.0/24, fd00::1',
    PORT: ' 8080 ',
  });

  assert.deepEqual([config.publicUrl, config.port], ['https://moj.example.com', 8080]);
});
