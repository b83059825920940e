import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { pagesOf } from '../../domain/fileContent.js';
import { useFileUri } from '../../hooks/useFileUri';
import { FileViewer } from './FileViewer';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Picture } from './Picture';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Thumbnail({ file, label, onPress }) {
  const { t } = useTranslation();
  const [page] = pagesOf([file]);
  const stored = useFileUri(page.url);
  const uri = page.uri ?? stored.uri;
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      {uri ? (
        <Picture uri={uri} fit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon
            name={page.problem ? 'document-text-outline' : 'cloud-download-outline'}
            size={28}
            color="secondary"
          />
          <Text variant="small" color="secondary" align="center" numberOfLines={3}>
            {page.problem ? (file.name ?? t('files.pdf')) : ''}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** Small pictures of picked or stored `files`; a tap opens them full screen. */
export function FileThumbnails({ files, title, onRemove }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  if (files.length === 0) return null;
  return (
    <Row wrap>
      {files.map((file, index) => (
        <View key={file.uri ?? file.id ?? file.fileUrl} style={styles.item}>
          <Thumbnail
            file={file}
            label={t('files.view', { number: index + 1 })}
            onPress={() => setOpened(file)}
          />
          {onRemove ? (
            <IconButton
              icon="trash-outline"
              color="bad"
              label={t('files.remove', { number: index + 1 })}
              onPress={() => onRemove(file)}
            />
          ) : null}
        </View>
      ))}
      {opened ? (
        <FileViewer
          files={files}
          firstFile={opened}
          title={title}
          onClose={() => setOpened(null)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center' },
  tile: {
    width: 92,
    height: 120,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.xs,
    paddingBottom: space.xl,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
});
