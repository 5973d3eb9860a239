import { test } from 'vitest';
import { createOwner, createWorkOrder } from '../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../test/testApp.js';
import { encodeCursor } from './cursor.js';

test.each([
  ['a NUL', '/materials', 'a\0b'],
  ["a number past the column's range", '/checklist-items', 2 ** 31],
])('a cursor with %s is refused', async (description, path, lastSortValue) => {
  const owner = await createOwner(createTestApp());
  const { id } = await createWorkOrder(owner);
  const cursor = encodeCursor({ lastSortValue, lastId: id });

  const response = await owner.send('GET', `${path}?workOrderId=${id}&cursor=${cursor}`);

  expectApiError(response, 422, 'invalid_input');
});
