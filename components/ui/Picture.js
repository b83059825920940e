import { Image } from 'expo-image';

/** A local picture. The account's file store holds it, so no copy goes into the image cache on disk. */
export function Picture({ uri, label = '', fit = 'contain', ...rest }) {
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="none"
      loading="eager"
      draggable={false}
      {...rest}
    />
  );
}
