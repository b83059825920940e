import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useFileUri } from '../../hooks/useFileUri';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

export function PartThumbnail({ part, size = 64 }) {
  const { uri } = useFileUri(part.thumbnailUrl);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Picture uri={uri} fit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="cog-outline" size={size / 2} color="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
