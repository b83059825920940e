export const EXPORTS = 'exports';
/** Shared files that wait for a sign-in. They are no account's yet. */
export const INCOMING = 'Incoming';
export const SHARED_IN = 'SharedIn';

/** What a sign-out erases. Each picker leaves a copy of what was picked in a folder of its own. */
export const FOLDERS_OF_COPIES = [
  EXPORTS,
  SHARED_IN,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];
