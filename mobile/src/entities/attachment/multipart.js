import { formPartOf } from '../../shared/device/pickedFiles';

/** A form's values as a multipart body. A list holds picked files; a null is left out. */
export function multipartOf(values) {
  const body = new FormData();
  for (const [name, value] of Object.entries(values)) {
    if (Array.isArray(value)) value.forEach((file) => body.append(name, formPartOf(file)));
    else if (value !== null) body.append(name, String(value));
  }
  return body;
}
