export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radii = { control: 8, card: 12, pill: 999 };
export const fontSizes = { caption: 12, label: 14, body: 15, heading: 17, title: 20, headline: 24 };
export const targetSizes = { standard: 48, large: 64 };
export const minWidths = {
  button: 88,
  buttonInRow: 120,
  clockButton: 136,
  cardTitle: 100,
  rowTitle: 88,
  rowDetail: 120,
  field: 100,
  dateField: 128,
};
// iOS scales text by up to 3.6. WCAG asks for 2, which is also Android's maximum.
// `control` is for fields and segments, and `compact` for text that does not scroll or has a fixed box.
export const maxFontScales = { standard: 2, control: 1.5, compact: 1.3 };
