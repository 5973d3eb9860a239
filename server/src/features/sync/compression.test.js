import { expect, test } from 'vitest';
import { createOwner } from '../../../test/fixtures.js';
import { createTestApp } from '../../../test/testApp.js';

async function getContentEncoding({ fetchPath, token }, path) {
  const response = await fetchPath(path, { headers: { Authorization: `Bearer ${token}`, 'Accept-Encoding': 'gzip' } });
  return response.headers.get('Content-Encoding');
}

test('a pull with records is compressed', async () => {
  const owner = await createOwner(createTestApp());

  expect(await getContentEncoding(owner, '/sync')).toBe('gzip');
});

test('a pull with no changes is not compressed', async () => {
  const owner = await createOwner(createTestApp());
  const { cursor } = await owner.get('/sync');

  expect(await getContentEncoding(owner, `/sync?cursor=${cursor}`)).toBeNull();
});
