import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { getQrCodeUrl } from '@truckside/domain/portalLinks';
import { createSentEstimate, createSentInvoice } from '../server/test/financialDocFixtures.js';
import { createOwner } from '../server/test/fixtures.js';
import { createJpeg } from '../server/test/mediaFixtures.js';
import { createPhoneNumber, createPortalRequest, sendReview } from '../server/test/portalFixtures.js';
import { assertAccessible, launchChromium, startTemporaryServer } from './support.mjs';

const DETAILS = 'Sprinkler is leaking.\nThe gate is open.';

let browser;
let server;
let owner;
let page;

before(async () => {
  browser = await launchChromium();
  server = await startTemporaryServer();
});
beforeEach(async () => {
  owner = await createOwner(server, { phone: '503-555-0100' });
});
afterEach(() => page.context().close());
after(() => Promise.all([browser.close(), server.close()]));

async function openPage(url, options) {
  const browserContext = await browser.newContext({
    baseURL: server.url,
    locale: 'en-US',
    viewport: { width: 320, height: 640 },
    ...options,
  });
  page = await browserContext.newPage();
  await page.goto(url);
}

function openRequestForm(options) {
  return openPage(getQrCodeUrl(owner.company), options);
}

async function fillRequestForm({ phone = createPhoneNumber(), photos = [] } = {}) {
  await page.getByLabel('Your name').fill('Jordan Whitfield');
  await page.getByLabel('Phone').fill(phone);
  await page.getByLabel('Address').fill('92 Orchard Ln');
  await page.getByLabel('What do you need done?').fill(DETAILS);
  const files = photos.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await page.locator('input[type=file]').setInputFiles(files);
}

async function clickAndWaitForText(buttonName, expectedText) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText(expectedText).first().waitFor();
}

async function listSavedRequests() {
  const { items } = await owner.get('/requests');
  return items.map(({ status, source, details, photoIds }) => ({
    status,
    source,
    details,
    photoCount: photoIds.length,
  }));
}

function buildExpectedRequest(photoCount) {
  return { status: 'new', source: 'qr', details: DETAILS, photoCount };
}

for (const javaScriptEnabled of [true, false]) {
  describe(`with javaScriptEnabled ${javaScriptEnabled}`, () => {
    test("acceptance 11: a request with 2 photos, sent from the QR code's URL, reaches the admin", async () => {
      await openRequestForm({ javaScriptEnabled });
      await fillRequestForm({ photos: [await createJpeg(), await createJpeg()] });

      await clickAndWaitForText('Send request', 'Request sent');

      assert.deepEqual(await listSavedRequests(), [buildExpectedRequest(2)]);
    });

    test('typed text survives an invalid phone number', async () => {
      await openRequestForm({ javaScriptEnabled });
      await fillRequestForm({ phone: '503-555-01' });

      await clickAndWaitForText('Send request', 'Check this number');

      assert.equal(await page.getByLabel('What do you need done?').inputValue(), DETAILS);
    });

    test('a double tap on Send request makes one request', async () => {
      await openRequestForm({ javaScriptEnabled });
      await fillRequestForm();

      await page.getByRole('button', { name: 'Send request' }).dblclick();
      await page.getByText('Request sent').waitFor();

      assert.deepEqual(await listSavedRequests(), [buildExpectedRequest(0)]);
    });
  });
}

test('a photo is resized before upload', async () => {
  await openRequestForm();
  await fillRequestForm({ photos: [await createJpeg(4000, 3000)] });

  const width = await page.locator('.photo img').evaluate((image) => image.decode().then(() => image.naturalWidth));

  assert.equal(width, 2048);
});

test('photos survive an invalid phone number', async () => {
  await openRequestForm();
  await fillRequestForm({ phone: '503-555-01', photos: [await createJpeg()] });
  await clickAndWaitForText('Send request', 'Check this number');
  await page.getByLabel('Phone').fill(createPhoneNumber());

  await clickAndWaitForText('Send request', 'Request sent');

  assert.deepEqual(await listSavedRequests(), [buildExpectedRequest(1)]);
});

test('photos survive a lost connection', async () => {
  await openRequestForm();
  await fillRequestForm({ photos: [await createJpeg()] });
  await page.context().setOffline(true);
  await clickAndWaitForText('Send request', 'Check your signal');
  await page.context().setOffline(false);

  await clickAndWaitForText('Send request', 'Request sent');

  assert.deepEqual(await listSavedRequests(), [buildExpectedRequest(1)]);
});

test('a client accepts an estimate in Spanish', async () => {
  const estimate = await createSentEstimate(owner);
  await openPage(estimate.portalUrl, { locale: 'es-MX' });
  await page.getByLabel('Tu nombre').fill('Elena Muñoz');

  await clickAndWaitForText('Aceptar presupuesto', /Aceptado el .+ por Elena Muñoz/);

  assert.equal((await owner.get(`/financial-docs/${estimate.id}`)).status, 'accepted');
});

test("a review written from an invoice is shown as a verified client's", async () => {
  await openPage((await createSentInvoice(owner)).portalUrl);
  await page.getByRole('link', { name: 'Write a review' }).click();
  await page.getByLabel('4 stars').check();
  await page.getByLabel('How did it go?').fill('On time and tidy.');
  await page.getByLabel('Your name').fill('Priya Shah');

  await clickAndWaitForText('Post review', 'Thank you for your review.');

  assert.match(await page.getByRole('article').innerText(), /Priya Shah\s+Verified client\s+★★★★☆/);
});

const URL_FACTORIES_BY_PAGE = {
  home: () => '/',
  search: () => '/?query=portland',
  company: () => sendReview(owner).then(() => `/c/${owner.company.slug}`),
  review: () => `/c/${owner.company.slug}/review`,
  status: async () => `/r/${(await createPortalRequest(owner)).statusToken}`,
  estimate: async () => (await createSentEstimate(owner)).portalUrl,
  invoice: async () => (await createSentInvoice(owner)).portalUrl,
  'verified review': async () => `${(await createSentInvoice(owner)).portalUrl}/review`,
  'unavailable link': () => '/d/missing',
};

for (const [pageName, createUrl] of Object.entries(URL_FACTORIES_BY_PAGE)) {
  test(`the ${pageName} page is accessible`, async () => {
    await openPage(await createUrl());

    await assertAccessible(page);
  });
}

test('the request form is accessible with a photo and an error', async () => {
  await openRequestForm();
  await fillRequestForm({ phone: '503-555-01', photos: [await createJpeg()] });
  await clickAndWaitForText('Send request', 'Check this number');

  await assertAccessible(page);
});
