import { radii } from './metrics';

export function getCardStyle(colors) {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
}
