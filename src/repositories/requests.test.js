import { getRequestTitle } from './requests';

test.each([
  ['Sprinkler is leaking. It floods the driveway.', 'Sprinkler is leaking'],
  ["Mr. Lee's hedge needs a trim. Any day works.", "Mr. Lee's hedge needs a trim"],
  ['Mow\nand edge', 'Mow'],
  ['🌳'.repeat(61), `${'🌳'.repeat(60)}…`],
])('the title of details %j is %j', (details, expectedTitle) => {
  expect(getRequestTitle({ details })).toBe(expectedTitle);
});
