import { sortByText } from './search';

test('sortByText ignores case and accents', () => {
  const names = ['Zoe', 'de la Cruz', 'Ángel', 'Eva'];

  expect(sortByText(names, (name) => name)).toEqual(['Ángel', 'de la Cruz', 'Eva', 'Zoe']);
});
