export const MAX_FILE_MB = 10;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

const IMAGE_TYPES = ['image/jpeg', 'image/png'];

// What a form takes: the field that holds its files, how many, and of which types.

export const METER_PHOTO = {
  field: 'photo',
  max: 1,
  types: IMAGE_TYPES,
  tooMany: { en: 'Attach one photo at most', hr: 'Priložite najviše jednu fotografiju' },
  wrongType: { en: 'Attach a JPEG or PNG photo', hr: 'Priložite fotografiju JPEG ili PNG' },
};

export const DOCUMENTS = {
  field: 'attachments',
  max: 2,
  types: [...IMAGE_TYPES, 'application/pdf'],
  tooMany: { en: 'Attach two files at most', hr: 'Priložite najviše dvije datoteke' },
  wrongType: { en: 'Attach a JPEG, PNG or PDF file', hr: 'Priložite datoteku JPEG, PNG ili PDF' },
};

export const FILE_TOO_LARGE = {
  en: `A file can be at most ${MAX_FILE_MB} MB`,
  hr: `Datoteka može imati najviše ${MAX_FILE_MB} MB`,
};
