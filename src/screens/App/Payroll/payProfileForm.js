import { getYear } from '@truckside/domain/dates';
import { MAX_DEDUCTION_PERCENT_PLACES } from '@truckside/domain/payProfiles';
import { array, lazy, object, string } from 'yup';
import { createMoneySchema, createRequiredTextSchema, deferTranslation } from '@utils/fieldSchemas';
import { createPercentSchema, requiredMoneySchema } from '@utils/financialFields';

function validateDistinctDates(rates, { createError }) {
  const dates = rates.map((rate) => rate.effectiveFrom);
  const duplicateIndex = dates.findIndex((date, index) => dates.indexOf(date) !== index);
  const message = deferTranslation('payroll:validation.duplicateDate');
  return duplicateIndex === -1 || createError({ path: `rates.${duplicateIndex}.effectiveFrom`, message });
}

const percentSchema = createPercentSchema(MAX_DEDUCTION_PERCENT_PLACES, 'payroll:validation.percent').required(
  deferTranslation('validation.required'),
);

const deductionSchema = lazy(({ type }) =>
  object({ name: createRequiredTextSchema(), value: type === 'percent' ? percentSchema : requiredMoneySchema }),
);

export const payProfileFormSchema = object({
  rates: array(object({ hourlyRate: requiredMoneySchema })).test('dates', validateDistinctDates),
  deductions: array(deductionSchema),
  openingBalance: object({
    year: string()
      .trim()
      .required(deferTranslation('payroll:validation.year'))
      .matches(/^2\d{3}$/, deferTranslation('payroll:validation.year')),
    gross: createMoneySchema(),
    net: createMoneySchema()
      .test('present', deferTranslation('validation.required'), (net, { parent }) => Boolean(net) || !parent.gross)
      .test(
        'order',
        deferTranslation('payroll:validation.netAboveGross'),
        (net, { parent }) => !(Number(net) > Number(parent.gross)),
      ),
  }),
});

export function getInitialValues({ rates, deductions, openingBalance }, today) {
  const { year = getYear(today), gross = '', net = '' } = openingBalance ?? {};
  return { rates, deductions, openingBalance: { year: String(year), gross, net } };
}

/** Returns the request body for the form's changed fields. */
export function buildPayProfileChanges({ openingBalance, ...changes }) {
  if (!openingBalance) return changes;
  return {
    ...changes,
    openingBalance: openingBalance.gross ? { ...openingBalance, year: Number(openingBalance.year) } : null,
  };
}
