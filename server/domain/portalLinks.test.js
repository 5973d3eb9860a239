import { expect, test } from 'vitest';
import { getQrCodeUrl, parsePortalLink } from './portalLinks.js';

test('the URL in the QR code opens the company with source "qr"', () => {
  const url = getQrCodeUrl({ publicUrl: 'https://truckside.example', slug: 'cedar-lawn' });

  expect(parsePortalLink(url)).toEqual({ page: 'company', key: 'cedar-lawn', source: 'qr' });
});

test.each([
  ['truckside://c/cedar-lawn', 'company', 'cedar-lawn'],
  ['truckside://d/aB_3-x', 'document', 'aB_3-x'],
  ['https://truckside.example/r/aB_3-x?lang=es', 'request', 'aB_3-x'],
])('%s opens the %s page', (url, page, key) => {
  expect(parsePortalLink(url)).toEqual({ page, key, source: 'portal' });
});

test.each(['WIFI:S:Office;;', 'https://truckside.example/', 'truckside://c/'])('%s is not a portal link', (url) => {
  expect(parsePortalLink(url)).toBeNull();
});
