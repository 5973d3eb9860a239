/** Builds the multipart body of a portal form, for seed data and tests. `photos` holds the bytes of each photo. */
export function buildPortalForm(fields, photos = []) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const bytes of photos) form.append('photos', new Blob([bytes]), 'photo.jpg');
  return form;
}
