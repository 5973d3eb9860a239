// Some model servers silently drop the start of a prompt that exceeds the context, and with it the instructions.
export const MAX_FACT_LENGTHS = {
  trades: 200,
  requestDetails: 2_000,
  officeNotes: 1_000,
  crewNote: 700,
  crewNotes: 1_500,
  materials: 1_000,
  memberHours: 2_000,
  description: 80,
  priceList: 4_000,
  existingLines: 2_500,
};

export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength).toWellFormed()}…`;
}

/** Returns the leading `values` whose JSON has at most `maxLength` characters in total. */
export function truncateList(values, maxLength) {
  let totalLength = 0;
  return values.filter((value) => {
    totalLength += JSON.stringify(value).length;
    return totalLength <= maxLength;
  });
}
