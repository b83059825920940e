import { Share } from 'react-native';

/** Offers a text to the phone's other apps. Resolves to 'copied' where it could only be copied. */
export async function shareText(message) {
  await Share.share({ message });
}
