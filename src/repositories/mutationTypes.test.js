import { i18n } from '@i18n/translations';
import { mutationTypes } from './mutationTypes';

test('every mutation type that "Not sent" shows has a translated title', () => {
  const untitledTypes = Object.entries(mutationTypes).filter(
    ([, { isSilent, titleKey }]) => !isSilent && !i18n.exists(titleKey),
  );

  expect(untitledTypes).toEqual([]);
});
