export const DOC_TYPE_ICONS = {
  estimate: 'calculator-variant-outline',
  invoice: 'receipt-text-outline',
  report: 'chart-box-outline',
  client_letter: 'email-outline',
  office_note: 'note-text-outline',
};
