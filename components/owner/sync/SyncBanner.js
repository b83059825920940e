import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '../../../hooks/useRecordEdits';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

function bannerFor({ refused, unsent, isStalled, storageFull }, t) {
  if (refused > 0) {
    const title = t('sync.refusedCount', { count: refused });
    return { tone: 'bad', icon: 'alert-circle', title, subtitle: t('sync.refusedHelp') };
  }
  // An edit on its way is gone in a moment, and the screen must not jump for it.
  if (unsent > 0 && isStalled) {
    const title = t('sync.unsentCount', { count: unsent });
    return { tone: 'neutral', icon: 'cloud-upload-outline', title, subtitle: t('sync.unsentHelp') };
  }
  return storageFull ? { tone: 'warning', icon: 'warning', title: t('sync.deviceFull') } : null;
}

export function SyncBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const banner = bannerFor(useSyncSummary(), t);
  if (!banner) return null;
  return (
    <Card list aria-live="polite" style={style}>
      <ListRow {...banner} onPress={() => navigation.navigate('SyncStatus')} />
    </Card>
  );
}
