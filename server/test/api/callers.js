// Each group names callers in `seed.sessions`. `foreignOwner` owns another company, and `newUser` has none.
export const OWNER = ['owner'];
export const ADMINS = [...OWNER, 'admin'];
export const LEAD_AND_ADMINS = [...ADMINS, 'lead'];
/** The helper is the subject of the personal records: hours, pay, time off, a photo and an AI draft. */
export const HELPER = ['helper'];
export const HELPER_AND_ADMINS = [...ADMINS, ...HELPER];
export const CREW = ['lead', ...HELPER];
export const CREW_AND_ADMINS = [...ADMINS, ...CREW];
export const MEMBERS = [...CREW_AND_ADMINS, 'offCrewEmployee'];
export const USERS_WITHOUT_COMPANY = ['newUser', 'deactivatedAdmin'];
export const USERS = [...MEMBERS, ...USERS_WITHOUT_COMPANY, 'foreignOwner'];
export const EVERYONE = [...USERS, 'anonymous'];
