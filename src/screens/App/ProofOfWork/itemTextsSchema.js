// A checklist is typed or pasted as one text, with an item on each line.
import { MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { MAX_CHECKLIST_ITEM_COUNT } from '@truckside/domain/proofOfWork';
import { array } from 'yup';
import { deferTranslation } from '@utils/fieldSchemas';

function splitIntoLines(text = '') {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export const itemTextsSchema = array()
  .transform((value, input) => (Array.isArray(input) ? input : splitIntoLines(input)))
  .default([])
  .min(1, deferTranslation('validation.required'))
  .max(MAX_CHECKLIST_ITEM_COUNT, deferTranslation('checklists:validation.tooManyItems'))
  .test({
    name: 'lineLength',
    params: { max: MAX_NAME_LENGTH },
    message: deferTranslation('checklists:validation.lineTooLong'),
    test: (lines) => lines.every((line) => line.length <= MAX_NAME_LENGTH),
  });
