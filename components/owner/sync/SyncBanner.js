import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '../../../hooks/useRecordEdits';
import { useHeldDownload } from '../../../hooks/useVehicleRecords';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { DownloadQuestion } from './DownloadQuestion';

function bannerFor({ refused, lost, unsent, isStalled, storageFull }, download, t) {
  if (lost > 0) {
    const subtitle = t('sync.lostCount', { count: lost });
    return { tone: 'warning', icon: 'warning', title: t('sync.restored'), subtitle };
  }
  if (refused > 0) {
    const title = t('sync.refusedCount', { count: refused });
    return { tone: 'bad', icon: 'alert-circle', title, subtitle: t('sync.refusedHelp') };
  }
  // An edit on its way is gone in a moment, and the screen must not jump for it.
  if (unsent > 0 && isStalled) {
    const title = t('sync.unsentCount', { count: unsent });
    return { tone: 'neutral', icon: 'cloud-upload-outline', title, subtitle: t('sync.unsentHelp') };
  }
  if (storageFull) return { tone: 'warning', icon: 'warning', title: t('sync.deviceFull') };
  return (
    download && { tone: 'neutral', icon: 'cloud-download-outline', title: t('sync.papersAway') }
  );
}

export function SyncBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useHeldDownload();
  const summary = useSyncSummary();
  if (download && !download.isPutOff && summary.lost + summary.refused === 0)
    return <DownloadQuestion />;
  const banner = bannerFor(summary, download, t);
  if (!banner) return null;
  return (
    <Card list aria-live="polite" style={style}>
      <ListRow {...banner} onPress={() => navigation.navigate('SyncStatus')} />
    </Card>
  );
}
