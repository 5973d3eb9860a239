import { expect, test } from 'vitest';
import { createOwner } from '../../../test/fixtures.js';
import { createTestApp } from '../../../test/testApp.js';

test('an edit keeps the fields that it does not name', async () => {
  const owner = await createOwner(createTestApp());
  const item = await owner.post('/price-list-items', { name: 'Labor', unitPrice: '85', taxable: false });

  await owner.patch(`/price-list-items/${item.id}`, { unitPrice: '90' });

  expect(await owner.get(`/price-list-items/${item.id}`)).toEqual({ ...item, unitPrice: '90.00' });
});

test('the list is in order of name, without deleted items', async () => {
  const owner = await createOwner(createTestApp());
  const createItem = (name) => owner.post('/price-list-items', { name, unitPrice: '5' });
  const [valve, mulch, labor] = await Promise.all(['Valve', 'Mulch', 'Labor'].map(createItem));

  await owner.delete(`/price-list-items/${mulch.id}`);

  expect((await owner.get('/price-list-items')).items).toEqual([labor, valve]);
});
