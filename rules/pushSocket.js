/** The code with which the server closes the push socket of a session that no longer exists. */
export const SESSION_ENDED = 4401
