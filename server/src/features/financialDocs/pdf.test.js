import { beforeEach, expect, test } from 'vitest';
import { buildLine, createEstimate, createInvoice, createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createClient, createEmployee, createOwner } from '../../../test/fixtures.js';
import { sendUpload } from '../../../test/mediaFixtures.js';
import { extractPageTexts } from '../../../test/pdfText.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

let owner;

beforeEach(async () => {
  owner = await createOwner(createTestApp());
});

async function getPageTexts({ id }, language = 'en') {
  return extractPageTexts(await owner.get(`/financial-docs/${id}/pdf?language=${language}`));
}

test('an invoice names the company, the client and the due date', async () => {
  const [text] = await getPageTexts(await createSentInvoice(owner));

  for (const expected of ['Cedar Lawn & Garden', 'Invoice #1', 'Harbor Dental', 'Mar 31, 2027']) {
    expect(text).toContain(expected);
  }
});

test('two lines of 1.5 × 33.33 total 100.00', async () => {
  const line = buildLine('33.33', { qty: '1.5' });

  const [text] = await getPageTexts(await createInvoice(owner, { lines: [line, line] }));

  expect(text).toContain('1.5 $33.33 $50.00');
  expect(text).toContain('Total $100.00');
});

test.each([
  'Nguyễn Thị Hường',
  'Дмитрий Щукин',
  '王秀英',
  '陳美麗',
  '김민준',
  'Green 🌳 Farm',
  '<b>Bold</b> & (Co) \\',
])('the name %s prints as typed', async (name) => {
  const client = await createClient(owner, { name });

  expect((await getPageTexts(await createInvoice(owner, { clientId: client.id })))[0]).toContain(name);
});

test('an estimate prints in Spanish', async () => {
  expect((await getPageTexts(await createEstimate(owner), 'es'))[0]).toContain('Presupuesto #1\nBORRADOR');
});

test('payment details print until the invoice is paid', async () => {
  await owner.patch('/invoice-settings', {
    paymentInstructions: 'Checks welcome',
    paymentLink: 'https://pay.example/cedar',
  });
  const invoice = await createSentInvoice(owner);
  const [unpaidText] = await getPageTexts(invoice);

  const [paidText] = await getPageTexts(await owner.post(`/financial-docs/${invoice.id}/mark-paid`));

  expect(unpaidText).toContain('Checks welcome\nhttps://pay.example/cedar');
  expect(paidText).not.toContain('Checks welcome');
  expect(paidText).toContain('Balance due $0.00');
});

test('a long table prints every line once, under a header on each page', async () => {
  const descriptions = Array.from({ length: 60 }, (_, index) => `Visit ${index}`);
  const lines = descriptions.map((desc) => buildLine('10', { desc }));

  const pageTexts = await getPageTexts(await createInvoice(owner, { lines }));

  expect(pageTexts.map((text) => text.includes('Unit price'))).toEqual([true, true, true]);
  expect(pageTexts.join().match(/Visit \d+/g)).toEqual(descriptions);
});

test('a note with no spaces that is longer than a page loses no character', async () => {
  const pageTexts = await getPageTexts(await createInvoice(owner, { notes: 'W'.repeat(10_000) }));

  expect(pageTexts.join().match(/W/g)).toHaveLength(10_000);
});

test("the company's logo is embedded", async () => {
  const { id } = await createInvoice(owner);
  await sendUpload(owner, { ownerType: 'companyLogo', ownerId: owner.company.id });

  expect((await owner.get(`/financial-docs/${id}/pdf`)).includes('/Subtype /Image')).toBe(true);
});

test('an employee cannot replace the logo', async () => {
  const response = await sendUpload(await createEmployee(owner), {
    ownerType: 'companyLogo',
    ownerId: owner.company.id,
  });

  expectApiError(response, 403, 'forbidden');
});
