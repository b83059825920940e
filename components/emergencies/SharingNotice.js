import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { askForPosition, useSharingState } from '../../hooks/usePositionSharing';
import { errorText } from '../../utils/i18n';
import { LocationNotice } from '../places/LocationNotice';
import { Notice } from '../ui/Notice';

/** Says when this phone's position is not going out, or stopped while the app was away. */
export function SharingNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const { problem, pausedAt } = useSharingState();
  if (problem) {
    return (
      <LocationNotice
        problem={problem}
        title={t('emergencies.notShared')}
        message={errorText(problem)}
        action={{ label: t('emergencies.allowLocation'), onPress: askForPosition }}
      />
    );
  }
  if (!pausedAt) return null;
  const message = t('emergencies.wasPaused', { time: format.time(pausedAt) });
  return <Notice tone="warning" message={message} />;
}
