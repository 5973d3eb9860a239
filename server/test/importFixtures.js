import { buildUploadForm } from '../dev/forms.js';

/** Sends `content`, which is text or bytes, to an import route, and returns the response. */
export function sendImport(session, content, { importType = 'clients', isDryRun = false, headers, ...fields } = {}) {
  const form = buildUploadForm(fields, content, 'list');
  return session.send('POST', `/imports/${importType}?dryRun=${isDryRun}`, form, headers);
}

/** Returns a header and `clientCount` rows of distinct clients. */
export function buildClientRows(clientCount) {
  const buildRow = (_, index) => [
    `Client ${index}`,
    `(503) ${2_000_000 + index}`,
    `client${index}@example.com`,
    `${index} Peña Blvd`,
    'Portland',
    'OR',
    '97204',
  ];
  return [
    ['Name', 'Phone', 'Email', 'Street', 'City', 'State', 'Zip'],
    ...Array.from({ length: clientCount }, buildRow),
  ];
}
