// Redraws the app's icon, splash mark and notification icon in mobile/assets.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const HOUSE_WITH_BOLT =
  'M50 8 92 43Q95 46 91 47H84V86Q84 92 78 92H22Q16 92 16 86V47H9Q5 46 8 43Z' +
  'M56 34 35 63H48L44 84 65 55H52Z';
const SKY = `<linearGradient id="sky" x2="1" y2="1"><stop stop-color="#0ea5e9"/><stop offset="1" stop-color="#0284c7"/></linearGradient><rect width="100" height="100" fill="url(#sky)"/>`;

function draw(name, pixels, scale, ground = '') {
  const shift = 50 * (1 - scale);
  const mark = `<path d="${HOUSE_WITH_BOLT}" fill="#fff" fill-rule="evenodd" transform="translate(${shift} ${shift}) scale(${scale})"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${ground}${mark}</svg>`;
  const file = fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url));
  return sharp(Buffer.from(svg)).png().toFile(file);
}

await Promise.all([
  draw('icon', 1024, 0.66, SKY),
  draw('mark', 1024, 0.5),
  draw('notification', 96, 1),
]);
