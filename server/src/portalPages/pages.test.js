import { beforeEach, expect, test } from 'vitest';
import { buildPortalForm } from '../../dev/forms.js';
import { buildLine, createSentEstimate, createSentInvoice } from '../../test/financialDocFixtures.js';
import { createClient, createOwner, runConcurrently } from '../../test/fixtures.js';
import { createJpeg } from '../../test/mediaFixtures.js';
import { buildRequestFields, createPortalRequest, createVisitor, sendReview } from '../../test/portalFixtures.js';
import { createTestApp } from '../../test/testApp.js';

const MARKUP = '"></textarea><b>bold</b>';

let owner;
let visitor;
let companyPath;

beforeEach(async () => {
  owner = await createOwner(createTestApp());
  visitor = createVisitor(owner);
  companyPath = `/c/${owner.company.slug}`;
});

async function getHtml(path, headers) {
  return String((await visitor.send('GET', path, undefined, headers)).body);
}

async function postForm(path, fields, photos) {
  return String((await visitor.send('POST', path, buildPortalForm(fields, photos))).body);
}

test('markup typed into any field is rendered as text', async () => {
  await owner.patch('/company', { name: MARKUP, city: MARKUP, trades: [MARKUP] });
  await owner.patch('/invoice-settings', { paymentInstructions: MARKUP });
  await sendReview(owner, { text: MARKUP, authorName: MARKUP });
  const client = await createClient(owner, { name: MARKUP });
  const lines = [buildLine('1.00', { desc: MARKUP })];
  const invoice = await createSentInvoice(owner, {
    clientId: client.id,
    title: MARKUP,
    address: MARKUP,
    notes: MARKUP,
    lines,
  });

  const pages = [
    await getHtml(`/?query=${encodeURIComponent(MARKUP)}`),
    await getHtml(`/d/${invoice.portalToken}`),
    await postForm(companyPath, {
      submissionId: MARKUP,
      name: MARKUP,
      phone: MARKUP,
      address: MARKUP,
      details: MARKUP,
    }),
    await postForm(`${companyPath}/review`, { text: MARKUP, authorName: MARKUP }),
  ];

  for (const html of pages) {
    expect(html).toContain('&lt;b&gt;bold');
    expect(html).not.toContain('<b>');
  }
});

test('token pages are not indexed or cached, and send no referrer', async () => {
  const { portalToken } = await createSentInvoice(owner);
  const { statusToken } = await createPortalRequest(owner);

  for (const path of [`/d/${portalToken}`, `/d/${portalToken}/review`, `/r/${statusToken}`, '/d/missing']) {
    expect(Object.fromEntries((await visitor.send('GET', path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  }
});

test('a company page with 10 full-length reviews and its assets is under 30 KB, even uncompressed', async () => {
  await runConcurrently(10, () => sendReview(owner, { text: 'x'.repeat(1_000) }));
  const html = await getHtml(companyPath);

  const assets = await Promise.all(html.match(/\/assets\/[\w.]+/g).map((path) => visitor.get(path)));

  expect(Buffer.concat([Buffer.from(html), ...assets]).length).toBeLessThan(30_000);
});

test.each([
  ['', 'es-MX,es;q=0.9', 'Pedir un trabajo'],
  ['?lang=en', 'es', 'Request a job'],
  ['', 'fr', 'Request a job'],
])('query "%s" with Accept-Language "%s" renders "%s"', async (query, acceptLanguage, expectedText) => {
  expect(await getHtml(companyPath + query, { 'Accept-Language': acceptLanguage })).toContain(expectedText);
});

test('switching language keeps the source', async () => {
  expect(await getHtml(`${companyPath}?source=qr`)).toContain('href="?source=qr&amp;lang=es"');
});

test('typed text survives the refusal of an eleventh photo', async () => {
  const fields = buildRequestFields();

  const html = await postForm(companyPath, fields, Array(11).fill(await createJpeg()));

  expect(html).toContain('Choose up to 10 photos.');
  expect(html).toContain(fields.details);
});

test('accepting an estimate that was since edited shows the new price', async () => {
  const { id, portalToken, version } = await createSentEstimate(owner);
  await owner.patch(`/financial-docs/${id}`, { lines: [buildLine('900.00')] });

  const html = await postForm(`/d/${portalToken}`, { status: 'accepted', name: 'Priya Shah', version });

  expect(html).toContain('The company changed this estimate.');
  expect(html).toContain('$900.00');
});
