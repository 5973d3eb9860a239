export const COLORS = {
  primary: '#003F75',
  onPrimary: '#FFFFFF',
  text: '#111827',
  secondaryText: '#4B5563',
  border: '#D1D5DB',
  success: '#2E7D32',
  danger: '#CD060E',
};

/** @typedef {{ size: number, color: string, isBold?: boolean, link?: string }} TextStyle */

export const TEXT_STYLES = {
  body: { size: 10, color: COLORS.text },
  bold: { size: 10, color: COLORS.text, isBold: true },
  secondary: { size: 10, color: COLORS.secondaryText },
  caption: { size: 8, color: COLORS.secondaryText },
  label: { size: 9, color: COLORS.primary, isBold: true },
  tableHeader: { size: 9, color: COLORS.onPrimary, isBold: true },
  heading: { size: 13, color: COLORS.text, isBold: true },
  title: { size: 20, color: COLORS.primary, isBold: true },
};
