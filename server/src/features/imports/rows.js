import { groupByKey } from '@truckside/domain/collections';
import { normalizeSearchText } from '@truckside/domain/search';

const PLACEHOLDER_PATTERN = /^(#?n\/a|null|none|[-–—?]+)$/i;
const FORMULA_ERROR_PATTERN = /^#[¡¿]?(div\/0|error|name|nombre|null|num|ref|spill|valor|value)[!?]$/i;
const TRUE_TEXTS = ['true', 't', 'yes', 'y', '1', 'x', 'si', 'verdadero', 'taxable', 'tax', 'active', 'activo'];
const FALSE_TEXTS = [
  'false',
  'f',
  'no',
  'n',
  '0',
  'falso',
  'nontaxable',
  'non-taxable',
  'non',
  'exempt',
  'exento',
  'inactive',
  'inactivo',
  'inactiva',
];

/** Excludes one row from the import. `value` is the text that caused it. */
export class RowError extends Error {
  constructor(code, value = '') {
    super(`The row has the problem "${code}" in the value "${value}"`);
    this.code = code;
    this.value = value;
  }
}

/** Maps `rows` with `convertRow`. A row that throws a RowError is added to `problems` and left out of the result. */
export function convertRows(rows, problems, convertRow) {
  return rows.flatMap((row) => {
    try {
      return [{ rowNumber: row.rowNumber, ...convertRow(row) }];
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ rowNumber: row.rowNumber, cause: error.code, value: error.value });
      return [];
    }
  });
}

/** Returns `readRow(cells)`, whose result gives a row's texts by field. */
export function createRowReader(columns) {
  const columnsByField = groupByKey(
    columns.toSorted((first, second) => first.rank - second.rank),
    (column) => column.field,
  );

  return function readRow(cells) {
    // An unquoted separator has moved the later cells into the wrong columns.
    const extraText = cells.slice(columns.length).find(Boolean);
    if (extraText) throw new RowError('extra_cells', extraText);

    function getColumnText({ index }) {
      const text = cells[index] ?? '';
      if (text.includes('\ufffd')) throw new RowError('unreadable_text', text);
      if (FORMULA_ERROR_PATTERN.test(text)) throw new RowError('formula_error', text);
      return PLACEHOLDER_PATTERN.test(text) ? '' : text;
    }
    const listTexts = (field) => (columnsByField.get(field) ?? []).map(getColumnText).filter(Boolean);
    const getText = (field) => listTexts(field)[0] ?? '';

    function getBoolean(field, defaultValue) {
      const text = normalizeSearchText(getText(field));
      if (text === '') return defaultValue;
      if (!TRUE_TEXTS.includes(text) && !FALSE_TEXTS.includes(text))
        throw new RowError('invalid_boolean', getText(field));
      return TRUE_TEXTS.includes(text);
    }
    const isFalse = (field) => FALSE_TEXTS.includes(normalizeSearchText(getText(field)));
    return { getColumnText, listTexts, getText, getBoolean, isFalse };
  };
}

export function parseName(text) {
  if (!/[\p{L}\p{N}]/u.test(text)) throw new RowError('missing_name');
  return text.replace(/\s+/g, ' ');
}

/** Applies the API's limits to fields whose formats have been checked. */
export function assertWithinLimits(schema, fields) {
  if (!schema.safeParse(fields).success) throw new RowError('too_long', fields.name);
}
