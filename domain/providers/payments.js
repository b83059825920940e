import { choice } from '../fields.js';

export const PAYMENT_METHODS = ['cash', 'mobile_money', 'card'];
export const paymentMethod = choice(PAYMENT_METHODS);
