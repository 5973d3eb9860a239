export const MAX_STARS = 5;
export const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);
export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1_000;
