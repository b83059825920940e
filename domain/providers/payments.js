import { choice } from '../fields.js';

export const PAYMENT_METHODS = ['cash', 'mobile_money', 'card'];
export const paymentMethod = choice(PAYMENT_METHODS);

/** A job that has ended with its bill still to be paid. */
export const awaitsPayment = ({ endedAt, isPayable, payment }) =>
  Boolean(endedAt && isPayable && !payment);
