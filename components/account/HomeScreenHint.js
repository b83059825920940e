import { useTranslation } from 'react-i18next';
import { useAccountValue } from '../../hooks/useAccountValue';
import { useUnsentEdits } from '../../hooks/useRecordEdits';
import { needsHomeScreen } from '../../utils/installWebApp';
import { Notice } from '../ui/Notice';

/** Leads someone in an iPhone's browser to the Home Screen. Nobody else sees it. */
export function HomeScreenHint({ action }) {
  const { t } = useTranslation();
  // The Home Screen app has storage of its own, so unsent edits would stay behind.
  const hasUnsent = useUnsentEdits().length > 0;
  if (!needsHomeScreen() || hasUnsent) return null;
  return (
    <Notice
      icon="share-outline"
      title={t('account.homeScreen.title')}
      message={t('account.homeScreen.help')}
      action={action}
    />
  );
}

export function ClosableHomeScreenHint() {
  const { t } = useTranslation();
  const [isClosed, setClosed, isLoaded] = useAccountValue('homeScreenHintClosed', false);
  if (!isLoaded || isClosed) return null;
  const action = { variant: 'link', label: t('common.close'), onPress: () => setClosed(true) };
  return <HomeScreenHint action={action} />;
}
