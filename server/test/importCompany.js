// Apart from importFixtures.js, which the benchmark loads outside Vitest.
import { createOwner } from './fixtures.js';
import { sendImport } from './importFixtures.js';
import { createTestApp } from './testApp.js';

export const listClients = async (owner) => (await owner.get('/clients')).items;

/** Returns the import's report or error, with the company's `clients` after it. */
export async function importIntoNewCompany(content, options) {
  const owner = await createOwner(createTestApp());
  const { body } = await sendImport(owner, content, options);
  return { ...body, clients: await listClients(owner) };
}
