import sharp from 'sharp';

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

/** A plain picture, as a sharp image to be finished with `.jpeg()` or `.png()`. */
export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A multipart form. A list of buffers is sent as files, all of which claim to be JPEGs. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (!Array.isArray(value)) form.append(name, value);
    else
      for (const bytes of value)
        form.append(name, new File([bytes], 'IMG_0001.jpg', { type: 'image/jpeg' }));
  }
  return form;
}

export const storedFiles = ({ db }) => db.selectFrom('files').selectAll().orderBy('name').execute();
