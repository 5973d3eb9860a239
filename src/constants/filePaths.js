/** Holds files that have no record. Signing out clears it. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';
