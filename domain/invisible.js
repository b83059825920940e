// Direction marks, joiners and zero-width spaces, which come along with text copied from a chat or a contact card.
const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|\u034f|[\ufe00-\ufe0f]/g;

export const withoutInvisible = (text) => String(text).replace(INVISIBLE, '');
