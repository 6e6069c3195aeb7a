import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('attachment', {
  en: {
    camera: 'Take photo',
    photos: 'Choose photo',
    files: 'Upload file',
    cameraFailed: 'The app has no access to the camera. You can upload a file instead.',
    photosFailed: 'The app could not open your photos. You can upload a file instead.',
    filesFailed: 'That file could not be opened. Choose another.',
    photo: 'Photo',
    remove: 'Remove {{name}}',
  },
  hr: {
    camera: 'Fotografiraj',
    photos: 'Iz galerije',
    files: 'Učitaj datoteku',
    cameraFailed: 'Aplikacija nema pristup kameri. Umjesto toga možete učitati datoteku.',
    photosFailed: 'Vaše fotografije nije moguće otvoriti. Umjesto toga možete učitati datoteku.',
    filesFailed: 'Datoteku nije moguće otvoriti. Odaberite drugu.',
    photo: 'Fotografija',
    remove: 'Ukloni {{name}}',
  },
});
