export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_ADDRESS_COUNT = 100;
export const MAX_HELPER_COUNT = 200;
export const MAX_TRADE_COUNT = 20;
export const MAX_MONEY_DIGITS = 10;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_JSON_BODY_BYTES = 1_000_000;
export const MIN_YEAR = 1970;
export const MAX_YEAR = 2200;

/** The longest visit of a series. It keeps the end of every generated visit within the supported years. */
export const MAX_VISIT_DAYS = 366;

/** Closed records stay in the record cache for this many days. */
export const WORKING_SET_DAYS = 45;

/** A phone keeps this many delivered clock actions, to send them again after a database restore. */
export const MAX_DELIVERY_LOG_LENGTH = 200;
