import { EMPTY_LINE } from '@repositories/financialDocPrefill';
import { mergeAiDraft } from './aiDraftFields';

const HOURS_LINE = { ...EMPTY_LINE, desc: 'Labor', qty: '3.50' };
const DRAFTED_LINE = { ...EMPTY_LINE, desc: 'Zone valve', unitPrice: '42.99' };
const AI_DRAFT = { title: 'Valve repair', output: 'Thank you.', lines: [DRAFTED_LINE] };

test('a draft fills empty fields, and replaces empty and prefilled lines that have no price', () => {
  const fields = mergeAiDraft({ title: '', notes: '', lines: [HOURS_LINE, EMPTY_LINE] }, AI_DRAFT, [HOURS_LINE]);

  expect(fields).toEqual({ title: 'Valve repair', notes: 'Thank you.', lines: [DRAFTED_LINE] });
});

test('a draft keeps what the user typed, even in an unfinished line', () => {
  const typedFields = { title: 'Front lawn', notes: 'Net 15', lines: [{ ...HOURS_LINE, qty: '4' }] };

  const fields = mergeAiDraft(typedFields, AI_DRAFT, [HOURS_LINE]);

  expect(fields).toEqual({ ...typedFields, lines: [...typedFields.lines, DRAFTED_LINE] });
});

test('a draft with no lines keeps the prefilled hours', () => {
  const fields = mergeAiDraft({ title: '', notes: '', lines: [HOURS_LINE] }, { ...AI_DRAFT, lines: [] });

  expect(fields.lines).toEqual([HOURS_LINE]);
});
