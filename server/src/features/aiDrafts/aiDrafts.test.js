import { describe, expect, test } from 'vitest';
import { NOTE_FIELDS } from '../../../test/aiFixtures.js';
import { createInvoice } from '../../../test/financialDocFixtures.js';
import { createAdmin, createEmployee, createOwner } from '../../../test/fixtures.js';
import { extractPageTexts } from '../../../test/pdfText.js';
import { fillStorage } from '../../../test/planFixtures.js';
import { createTestApp, expectApiError, queryRows } from '../../../test/testApp.js';

async function createNoteDraft() {
  const owner = await createOwner(createTestApp());
  const { id } = await owner.post('/ai/draft', NOTE_FIELDS);
  return { owner, path: `/ai/drafts/${id}` };
}

test('a server with no AI client reports ai_not_configured', async () => {
  const owner = await createOwner(createTestApp({ aiClient: null }));

  expect(owner.company.aiEnabled).toBe(false);
  expectApiError(await owner.send('POST', '/ai/draft', NOTE_FIELDS), 503, 'ai_not_configured');
});

test.each([
  { docType: 'office_note', prompt: ' ' },
  { docType: 'report', period: { firstDate: '2027-03-02', lastDate: '2027-03-01' } },
  { docType: 'report', period: { firstDate: '2025-01-01', lastDate: '2027-03-01' } },
])('%j is invalid', async (fields) => {
  const owner = await createOwner(createTestApp());

  expectApiError(await owner.send('POST', '/ai/draft', fields), 422, 'invalid_input');
});

describe('access', () => {
  test.each([
    ['estimate', 403],
    ['invoice', 403],
    ['client_letter', 403],
    ['report', 201],
    ['office_note', 201],
  ])("an employee's %s draft has status %i", async (docType, expectedStatus) => {
    const employee = await createEmployee(await createOwner(createTestApp()));

    expect((await employee.send('POST', '/ai/draft', { ...NOTE_FIELDS, docType })).status).toBe(expectedStatus);
  });

  test.each([['GET'], ['PATCH', { title: 'Changed' }], ['DELETE']])(
    "%s of another member's draft is a 404",
    async (method, body) => {
      const { owner, path } = await createNoteDraft();
      const admin = await createAdmin(owner);

      expectApiError(await admin.send(method, path, body), 404, 'not_found');
    },
  );

  test('an admin who becomes an employee loses their earlier drafts', async () => {
    const owner = await createOwner(createTestApp());
    const admin = await createAdmin(owner);
    await admin.post('/ai/draft', { docType: 'report' });

    await owner.patch(`/members/${admin.member.id}`, { role: 'employee' });

    expect((await admin.get('/ai/drafts')).items).toEqual([]);
  });
});

describe('financialDocId', () => {
  test("accepts the company's invoice", async () => {
    const { owner, path } = await createNoteDraft();
    const { id: financialDocId } = await createInvoice(owner);

    expect(await owner.patch(path, { financialDocId })).toMatchObject({ financialDocId });
  });

  test("refuses another company's invoice", async () => {
    const { owner, path } = await createNoteDraft();
    const { id: financialDocId } = await createInvoice(await createOwner(createTestApp()));

    expectApiError(await owner.send('PATCH', path, { financialDocId }), 404, 'not_found');
  });
});

describe('saving to Documents', () => {
  test('the PDF has the letterhead and the edited text', async () => {
    const { owner, path } = await createNoteDraft();
    await owner.patch(path, { title: 'Gate', output: 'Señora Núñez changed the code.' });

    const { mediaId } = await owner.post(`${path}/document`);

    const [pageText] = await extractPageTexts(await owner.get(`/media/${mediaId}`));
    expect(pageText).toMatch(/Cedar Lawn & Garden.*Gate.*Señora Núñez changed the code/s);
  });

  test('the footer truncates a title that exceeds its width', async () => {
    const { owner, path } = await createNoteDraft();
    await owner.patch(path, { title: 'MOWING '.repeat(16) });

    const { mediaId } = await owner.post(`${path}/document`);

    const [pageText] = await extractPageTexts(await owner.get(`/media/${mediaId}`));
    expect(pageText).toContain('MOWING… · 1 / 1');
  });

  test('full storage leaves no empty document', async () => {
    const { owner, path } = await createNoteDraft();
    await fillStorage(queryRows, owner);

    expectApiError(await owner.send('POST', `${path}/document`), 413, 'storage_quota_exceeded');
    expect((await owner.get('/documents')).items).toEqual([]);
  });
});
