export const MAX_FRAME_BYTES = 65_536;

/** The server closes a socket with this code after sign-out, deactivation or account deletion. */
export const ACCESS_ENDED_CLOSE_CODE = 4401;
