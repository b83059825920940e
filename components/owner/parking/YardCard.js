import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ProviderCard } from '../../providers/ProviderCard';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Pill } from '../../ui/Pill';

/** A yard with its free spaces and price. Without `showsOffer`, only the yard. */
export function YardCard({ yard, onPress, showsOffer = true }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasRoom = yard.freeSpaces > 0;
  const room = hasRoom ? t('parking.free', { count: yard.freeSpaces }) : t('parking.full');
  return (
    <ProviderCard
      provider={yard}
      rated={false}
      pills={showsOffer ? <Pill tone={hasRoom ? 'good' : 'bad'} label={room} /> : null}
      onPress={onPress}
    >
      {showsOffer && hasRoom ? (
        <>
          <Divider dashed />
          <DetailRow
            label={t('parking.price', {
              rate: format.money(yard.hourlyRateTzs),
              count: yard.hours,
            })}
            value={format.money(yard.amountTzs)}
          />
        </>
      ) : null}
    </ProviderCard>
  );
}
