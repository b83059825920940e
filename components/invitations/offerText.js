import { noticeText } from '../../domain/noticeText.js';

/** What an invitation offers, in the words of its notice. */
export const offerText = ({ kind, params }, t, language) =>
  noticeText({ type: 'invited', params: { context: kind, ...params } }, t, language);
