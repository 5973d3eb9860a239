import { describe, expect, test } from 'vitest';
import { createOwner } from '../../../test/fixtures.js';
import { importIntoNewCompany } from '../../../test/importCompany.js';
import { sendImport } from '../../../test/importFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

describe('a price list', () => {
  const options = { importType: 'price-list-items' };
  const importPrices = (lines) =>
    importIntoNewCompany(`Product/Service Name;Sales Price / Rate;Taxable\n${lines}`, options);

  test.each([
    ['$1,850', '1850.00'],
    ['1.850,50 €', '1850.50'],
    ['12,5', '12.50'],
    ['EUR 1 250,00', '1250.00'],
    ['12.50 USD', '12.50'],
    ['MX$1,200.00', '1200.00'],
    ['85.0000', '85.00'],
  ])('reads %s as %s', async (text, unitPrice) => {
    expect((await importPrices(`Patio;${text};Yes`)).added.rows).toMatchObject([{ fields: { unitPrice } }]);
  });

  test.each([
    ['Patio;1.850;', 'ambiguous_price'],
    ['Mulch;12,50;\nPatio;1,850;', 'ambiguous_price'],
    ['Discount;-5;', 'invalid_price'],
    ['Markup;15%;', 'invalid_price'],
    ['Mow;45 50;', 'invalid_price'],
    ['Patio;;', 'missing_price'],
    ['Patio;5;maybe', 'invalid_boolean'],
    ['Patio;5;\npatio;6;', 'repeated_name'],
  ])('reports %j as %s', async (lines, cause) => {
    expect((await importPrices(lines)).problems.rows).toMatchObject([{ cause }]);
  });

  test("keeps an existing item's price", async () => {
    const owner = await createOwner(createTestApp());
    const item = await owner.post('/price-list-items', { name: 'Mulch', unitPrice: '40' });

    await sendImport(owner, 'name,price\nMULCH,45', options);

    expect((await owner.get('/price-list-items')).items).toEqual([item]);
  });
});
