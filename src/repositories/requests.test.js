import { findMismatchedClient, getRequestTitle } from './requests';

test.each([
  ['Sprinkler is leaking. It floods the driveway.', 'Sprinkler is leaking'],
  ["Mr. Lee's hedge needs a trim. Any day works.", "Mr. Lee's hedge needs a trim"],
  ['Mow\nand edge', 'Mow'],
  ['🌳'.repeat(61), `${'🌳'.repeat(60)}…`],
])('the title of details %j is %j', (details, expectedTitle) => {
  expect(getRequestTitle({ details })).toBe(expectedTitle);
});

test.each([
  [{ name: 'jose nunez', address: '9 elm st.' }, false],
  [{ name: 'Sam Baker' }, true],
  [{ address: '1 Oak Ave' }, true],
  [{ name: 'Sam Baker', source: 'admin' }, false],
])('a request with %j mismatches its client: %s', (fields, expectedMismatch) => {
  const client = { name: 'José Núñez', address: '9 Elm St' };
  const view = { getRecord: () => client };

  const mismatchedClient = findMismatchedClient(view, { ...client, source: 'portal', ...fields });

  expect(mismatchedClient === client).toBe(expectedMismatch);
});
