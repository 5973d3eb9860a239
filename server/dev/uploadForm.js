/** Builds the multipart body of `POST /media`, for seed data and tests. */
export function buildUploadForm(fields, bytes, fileName = 'photo.jpg') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), fileName);
  return form;
}
