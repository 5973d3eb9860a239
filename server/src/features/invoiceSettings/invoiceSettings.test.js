import { beforeEach, describe, expect, test } from 'vitest';
import { createEstimate, createInvoice, createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createClient, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

let owner;

beforeEach(async () => {
  owner = await createOwner(createTestApp());
});

describe('numbers', () => {
  test('20 invoices created at once get 20 consecutive numbers', async () => {
    const { id: clientId } = await createClient(owner);

    const invoices = await runConcurrently(20, () => createInvoice(owner, { clientId }));

    const numbers = invoices.map((invoice) => Number(invoice.number)).sort((first, second) => first - second);
    expect(numbers).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  });

  test('each type counts from its own next number', async () => {
    await owner.patch('/invoice-settings', { nextInvoiceNumber: 500 });

    expect([(await createInvoice(owner)).number, (await createEstimate(owner)).number]).toEqual(['500', '1']);
  });

  test("a deleted invoice's number is never reused", async () => {
    await owner.delete(`/financial-docs/${(await createInvoice(owner)).id}`);

    expectApiError(
      await owner.send('PATCH', '/invoice-settings', { nextInvoiceNumber: 1 }),
      409,
      'number_already_used',
    );
    expect((await createInvoice(owner)).number).toBe('2');
  });
});

describe('defaults and payment details', () => {
  test('a new invoice takes the default tax rate and terms', async () => {
    await owner.patch('/invoice-settings', { taxRate: '0.0825', termsDays: 15 });

    expect(await createSentInvoice(owner)).toMatchObject({ tax: '8.25', dueDate: '2027-03-16' });
  });

  test.each(['javascript:void(0)', 'http://pay.example', 'https://', 'https://pay.example/a b'])(
    'the payment link %s is refused',
    async (paymentLink) => {
      expectApiError(await owner.send('PATCH', '/invoice-settings', { paymentLink }), 422, 'invalid_input');
    },
  );
});
