import { formatPlate, normalisePlate } from '../../domain/plate.js';

// Each mask is made from what has been typed, so it spaces the text and never locks a form out.

const maskLike = (pattern, slot) => [...pattern].map((mark) => (mark === ' ' ? ' ' : slot));

export const plateMask = (text = '') => maskLike(formatPlate(normalisePlate(text)), /[a-z\d]/i);

export function phoneMask(text = '') {
  const isLocal = /^0[1-9]\d{0,8}$/.test(text.replaceAll(' ', ''));
  return isLocal ? maskLike('0754 123 456', /\d/) : Array(text.length).fill(/./);
}
