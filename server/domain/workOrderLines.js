import { MAX_LINE_DESCRIPTION_LENGTH } from './financialDocs.js';
import { sumAmounts } from './money.js';

const joinTexts = (...texts) => texts.filter(Boolean).join(' · ');

/**
 * Returns a work order's invoice lines: the job at its agreed price, then its materials at price-list prices. A line
 * whose price is unknown has an empty `unitPrice`.
 *
 * @param {object} options
 * @param {object[]} options.materials
 * @param {Map<string, object>} options.priceListItemsById
 * @param {string} [options.dateText] With `addressText`, tells the visits on one invoice apart.
 * @param {string} [options.addressText]
 */
export function buildWorkOrderLines(workOrder, { materials, priceListItemsById, dateText, addressText }) {
  const jobLine = {
    desc: joinTexts(workOrder.title, dateText, addressText),
    qty: '1',
    unitPrice: workOrder.price ?? '',
    taxable: workOrder.taxable,
  };
  const materialLines = materials.map(({ name, qty, priceListItemId }) => {
    const { unitPrice = '', taxable = true } = priceListItemsById.get(priceListItemId) ?? {};
    return { desc: joinTexts(name, dateText), qty, unitPrice, taxable };
  });
  return [jobLine, ...materialLines];
}

function addVisitLabel(desc, { dateText, addressText }) {
  const labelledDesc = desc.replace(/^.*/, (firstLine) => joinTexts(firstLine, dateText, addressText));
  return labelledDesc.length > MAX_LINE_DESCRIPTION_LENGTH ? desc : labelledDesc;
}

/**
 * Returns the lines, tax rate and discount of an invoice that bills `estimate` once per visit.
 *
 * @param {{ dateText?: string, addressText?: string }[]} visitLabels One for each visit.
 */
export function buildPerVisitContent({ lines, taxRate, discount, discountRate }, visitLabels) {
  return {
    lines: visitLabels.flatMap((visitLabel) =>
      lines.map((line) => ({ ...line, desc: addVisitLabel(line.desc, visitLabel) })),
    ),
    taxRate,
    discount: sumAmounts(visitLabels.map(() => discount)),
    discountRate,
  };
}
