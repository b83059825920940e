/** Why a sign-in is over: the `reason` with which `/auth/refresh` refuses its token. */
export const ENDING = {
  /** It signed out, or an old token of it was used again. */
  ended: 'session_ended',
  expired: 'session_expired',
  /** The server has no trace of it, as after a restore. The device may hold the only copy. */
  unknown: 'session_unknown',
  everywhere: 'signed_out_everywhere',
  /** A contact that was taken off the account has undone that. */
  undone: 'contact_restored',
  /** An admin has shut the account out. The device goes on showing what it holds. */
  suspended: 'account_suspended',
  deleted: 'account_deleted',
};

/** Only the holder's own order erases a device. */
export const erasesDevice = (reason) =>
  [ENDING.everywhere, ENDING.undone, ENDING.deleted].includes(reason);
