import { invalidInput } from '../refusal.js';
import { sniff } from './sniff.js';

const MAX_MEGAPIXELS = 110;
const LONGEST_SIDE = 3200;

const UNREADABLE = {
  en: `The image is damaged or has over ${MAX_MEGAPIXELS} megapixels. Attach another.`,
  hr: `Slika je oštećena ili ima više od ${MAX_MEGAPIXELS} megapiksela. Priložite drugu.`,
};

/** Only the pixels survive, turned upright: no location, nor anything else that the file held. */
async function reencode(bytes) {
  const { default: sharp } = await import('sharp');
  // sharp's default also fails on warnings, which some phones' photos cause.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 });
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => null);
}

async function cleanFile(upload, name, { field, types, wrongType }) {
  const type = await sniff(upload, types);
  if (!type) throw invalidInput({ [field]: wrongType }, 'wrong_file_type');
  if (type.ext === 'pdf') return { name: `${name}.pdf`, contentType: type.mime, bytes: upload };

  const bytes = await reencode(upload);
  if (!bytes) throw invalidInput({ [field]: UNREADABLE }, 'unreadable_image');
  return { name: `${name}.jpg`, contentType: 'image/jpeg', bytes };
}

/** Uploaded bytes as files for `saveFile`. `slot` is what the form takes, such as `DOCUMENTS`. */
export const cleanUploads = (uploads, slot, name) =>
  Promise.all(uploads.map((upload, index) => cleanFile(upload, `${name}-${index + 1}`, slot)));
