/** Creates the functions that show a decimal string or a number with the separators of `language` in `country`. */
export function createNumberFormatters({ language, country, currency }) {
  const createFormatFunction = (options) => new Intl.NumberFormat(`${language}-${country}`, options).format;
  const createMoneyFunction = (minimumFractionDigits, maximumFractionDigits) =>
    createFormatFunction({ style: 'currency', currency, minimumFractionDigits, maximumFractionDigits });
  return {
    formatDecimal: createFormatFunction({ maximumFractionDigits: 6 }),
    formatMoney: createMoneyFunction(2, 2),
    formatRate: createMoneyFunction(2, 4),
    formatRoundedMoney: createMoneyFunction(0, 0),
  };
}
