// What became of one attempt to hand a message to its gateway.
export const SENT = 'sent';
/** Certainly not taken, and worth another try. */
export const NOT_TAKEN = 'not_taken';
/** Refused for good, such as for an address that does not exist. */
export const REFUSED = 'refused';
/** Written but never answered. It may be on its way, so it is never tried again. */
export const UNCONFIRMED = 'unconfirmed';
/** Taken by a gateway that has no link to the network. It goes if the link is back within its validity. */
export const HELD = 'held';

/** Whether the try shows that the gateway works. */
export const wasAnswered = ({ outcome }) => outcome === SENT || outcome === REFUSED;
