import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { pagesOf } from '../../domain/fileContent.js';
import { useFileTransfers } from '../../hooks/useFileTransfers';
import { useFileUri } from '../../hooks/useFileUri';
import { useZoom } from '../../hooks/useZoom';
import { errorText } from '../../utils/i18n';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Surface } from './layout';
import { lazyComponent } from './lazyComponent';
import { Loading } from './Loading';
import { Picture } from './Picture';
import { Row } from './Row';
import { Text } from './Text';

// The gesture library is too heavy for the first download, so a page is shown without waiting for it.
const ZoomGestures = lazyComponent(() => import('./ZoomGestures'), { silent: true });

/** The white sheet that stands in for a page's picture. */
export function BlankPage({ children }) {
  return (
    <Surface value="card">
      <ScrollView style={styles.blank} contentContainerStyle={styles.blankContent}>
        {children}
      </ScrollView>
    </Surface>
  );
}

function NoPreview({ page: { file, problem }, title }) {
  const { t } = useTranslation();
  const { shareFile } = useFileTransfers();
  const open = { label: t('files.openPdf'), onPress: () => shareFile(file, title) };
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('files.noPreview')}
      message={errorText(problem)}
      action={file.fileUrl && open}
    />
  );
}

function NotHere({ stored }) {
  const { t } = useTranslation();
  if (stored.status === 'loading') return <Loading />;
  const offline = stored.status === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? t('files.notDownloaded') : t('common.loadFailed')}
      message={offline ? t('files.notDownloadedHelp') : errorText(stored.error)}
      action={{ label: t('common.retry'), onPress: stored.retry }}
    />
  );
}

/** The pages of one or more `files`, one at a time, with zoom. It fills a dark surface. */
export function PageViewer({ files, title, firstFile = files[0] }) {
  const { t } = useTranslation();
  const pages = pagesOf(files);
  const [wanted, setWanted] = useState(() => pages.findIndex(({ file }) => file === firstFile));
  const index = Math.max(0, Math.min(wanted, pages.length - 1));
  const page = pages[index];
  const stored = useFileUri(page.url);
  const uri = page.uri ?? stored.uri;
  const zoom = useZoom();
  const position = { page: index + 1, pages: pages.length };

  function turn(step) {
    if (!pages[index + step]) return;
    setWanted(index + step);
    zoom.reset();
  }

  const button = (icon, label, onPress) => (
    <IconButton icon={icon} label={label} onPress={onPress} disabled={!onPress} />
  );
  const turnBy = (step) => (pages[index + step] ? () => turn(step) : null);

  return (
    <View style={styles.viewer}>
      {uri ? (
        <View style={styles.frame} onLayout={zoom.onLayout}>
          <View style={[styles.sheet, { transform: zoom.transform }]}>
            <Picture
              uri={uri}
              label={t('files.pageOf', { title, ...position })}
              allowDownscaling={false}
              onLoad={zoom.onLoad}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <ZoomGestures frame={zoom.frame} isWhole={zoom.isWhole} move={zoom.move} onSwipe={turn} />
        </View>
      ) : (
        <BlankPage>
          {page.problem ? <NoPreview page={page} title={title} /> : <NotHere stored={stored} />}
        </BlankPage>
      )}
      <Row between>
        <Row gap="xs">
          {pages.length > 1 && (
            <>
              {button('chevron-back', t('files.previousPage'), turnBy(-1))}
              <Text color="onInk" aria-live="polite">
                {t('files.position', position)}
              </Text>
              {button('chevron-forward', t('files.nextPage'), turnBy(1))}
            </>
          )}
        </Row>
        <Row gap="xs">
          {button('remove-circle-outline', t('files.zoomOut'), uri ? zoom.zoomOut : null)}
          {button('add-circle-outline', t('files.zoomIn'), uri ? zoom.zoomIn : null)}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inkRaised,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  sheet: { flex: 1, pointerEvents: 'none' },
  blank: { flex: 1, borderRadius: radii.control, backgroundColor: colors.card },
  blankContent: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
});
