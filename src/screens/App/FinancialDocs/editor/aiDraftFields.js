import { EMPTY_LINE } from '@repositories/financialDocPrefill';
import { isSameJson } from '@utils/collections';

/**
 * Adds `aiDraft` to a document's fields or form values. Whatever the user typed stays. A draft with lines replaces
 * only empty lines, and those of `initialLines` that are unedited and have no price.
 */
export function mergeAiDraft(fields, aiDraft, initialLines = fields.lines) {
  const replaceableLines = [EMPTY_LINE, ...initialLines.filter((line) => line.unitPrice === '')];
  const retainedLines = fields.lines.filter(
    (line) => !replaceableLines.some((candidate) => isSameJson(candidate, line)),
  );
  return {
    ...fields,
    title: fields.title || aiDraft.title,
    notes: fields.notes || aiDraft.output,
    lines: aiDraft.lines.length === 0 ? fields.lines : [...retainedLines, ...aiDraft.lines],
  };
}
