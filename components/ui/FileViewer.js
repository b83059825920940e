import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Surface } from './layout';
import { PageViewer } from './PageViewer';
import { Row } from './Row';
import { Text } from './Text';

/** Shows `files` full screen for as long as it is mounted. */
export function FileViewer({ files, firstFile, title, onClose }) {
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={styles.backdrop}>
        <SafeAreaView style={styles.page}>
          <Surface value="dark">
            <Row>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              <Text variant="heading" color="onInk" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
            </Row>
            <PageViewer files={files} firstFile={firstFile} title={title} />
          </Surface>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.ink },
  page: { flex: 1, gap: space.xs, padding: space.sm },
  title: { flex: 1 },
});
