// Redraws the README's pictures in docs/images, from the demo.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '../e2e/support/browser.js';
import { startDemo } from '../server/demo/start.js';
import { cleanUp, temporaryFolder } from '../server/testing/real/cleanUp.js';
import { ROOT } from './run.js';

const PHONE = { width: 390, height: 800 };
const SCALE = 1.5;
const GAP = 24;
const FOLDER = join(ROOT, 'docs/images');

await import('./build.js');
const demo = await startDemo({ DATA_DIR: temporaryFolder(), PORT: '0', LOG_LEVEL: 'error' }, {});
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: SCALE, locale: 'en-GB' });

const find = (id, hasText) => page.getByTestId(id).filter({ visible: true, hasText }).first();
const tap = (id, text) => find(id, text).click();

async function shoot(id, colorScheme = 'light') {
  await page.emulateMedia({ colorScheme });
  await find(id).waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(800);
  return page.screenshot();
}

function saveSideBySide(name, shots) {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const canvas = {
    width: shots.length * (width + GAP) + GAP,
    height: height + 2 * GAP,
    channels: 3,
    background: '#cbd5e1',
  };
  return sharp({ create: canvas })
    .composite(
      shots.map((input, index) => ({ input, top: GAP, left: GAP + index * (width + GAP) })),
    )
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}

await page.goto(demo.address);
await tap('register');
const register = await shoot('register-name');
await page.goBack();
await tap('demo-person', 'Marija');
await tap('profile-button');
await tap('add-profile');
await tap('demo-person', 'Ana Horvat');
const home = await shoot('meter-trend');
await tap('meter-card');
await tap('compare-toggle');
const chart = await shoot('consumption-chart');
await tap('open-years');
const years = await shoot('year-summary');
await tap('profile-button');
const profiles = await shoot('profile-row', 'dark');
await tap('profile-row', 'Ana Horvat');
await tap('meter-card', 'Zadar');
const solar = await shoot('consumption-chart', 'dark');
await page.goBack();
await tap('tile-linkMeter');
const link = await shoot('link-code');

mkdirSync(FOLDER, { recursive: true });
await saveSideBySide('overview', [register, home, chart, profiles]);
await saveSideBySide('details', [link, years, solar]);
await browser.close();
await demo.stop();
await cleanUp();
