/** Everything that the device stores for an account lies under one prefix. */
export const accountPrefix = (userId) => `account/${userId}/`;

/** Unsent edits: the only entries that outlive a sign-out. */
export const queuePrefix = (userId) => `${accountPrefix(userId)}queue/`;

/** The account's user and role, for a start with no network. */
export const profileKey = (userId) => `${accountPrefix(userId)}profile`;

/** A value of `useAccountValue`. */
export const valueKey = (userId, name) => `${accountPrefix(userId)}value/${name}`;

/** The value that holds a verified driver's own licence, whose file stays on the device. */
export const OWN_LICENCE = 'ownLicence';

/** Held, across tabs, by whoever changes the account's stored records. */
export const accountLock = (userId) => `account/${userId}`;
