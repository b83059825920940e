import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../domain/geo.js';
import { useFormat } from '../../hooks/useFormat';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

/** How far apart the two are, and when the other was `seenAt`. A landmark's place `isRough`. */
export function Distance({ km, isRough, seenAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (km === null) return <Text color="secondary">{t('emergencies.distanceUnknown')}</Text>;
  const distance = formatDistance(km);
  return (
    <Column gap="xs">
      <Text variant="title">
        {isRough ? t('emergencies.roughlyAway', { distance }) : t('emergencies.away', { distance })}
      </Text>
      {seenAt ? (
        <Text variant="caption">{t('emergencies.seenAt', { time: format.time(seenAt) })}</Text>
      ) : null}
    </Column>
  );
}

/** Whether all that is known of the owner's position is the place that a landmark named. */
export const isAtLandmark = ({ placeName, ownerPosition }) =>
  Boolean(placeName) && !ownerPosition?.at;
