// Multipart bodies for seed data and tests.

function buildTextForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Builds the body of `POST /media` or of an import. */
export function buildUploadForm(fields, bytes, fileName = 'photo.jpg') {
  const form = buildTextForm(fields);
  form.append('file', new Blob([bytes]), fileName);
  return form;
}

/** `photos` holds the bytes of each photo. */
export function buildPortalForm(fields, photos = []) {
  const form = buildTextForm(fields);
  for (const bytes of photos) form.append('photos', new Blob([bytes]), 'photo.jpg');
  return form;
}
