import { useTranslation } from 'react-i18next';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useFormat } from '../../../hooks/useFormat';
import { ProviderCard } from '../../providers/ProviderCard';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

const SERVICES_SHOWN = 2;

export function OpenPill({ garage: { openNow } }) {
  const { t } = useTranslation();
  const label = openNow ? t('garages.openNow') : t('garages.closedNow');
  return <Pill tone={openNow ? 'good' : 'neutral'} label={label} />;
}

export function usePriceText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ priceFromTzs }) =>
    priceFromTzs === null
      ? t('garages.askPrice')
      : t('garages.from', { price: format.money(priceFromTzs) });
}

/** `service`, the one searched for, comes first. */
export function GarageCard({ garage, service, onPress }) {
  const { t } = useTranslation();
  const priceText = usePriceText();
  const services = [...garage.services].sort((a, b) => (b.name === service) - (a.name === service));
  const others = services.slice(SERVICES_SHOWN).map(({ name }) => serviceLabel(name, t));
  return (
    <ProviderCard provider={garage} pills={<OpenPill garage={garage} />} onPress={onPress}>
      <Divider dashed />
      {services.slice(0, SERVICES_SHOWN).map((offered) => (
        <DetailRow
          key={offered.name}
          label={serviceLabel(offered.name, t)}
          value={priceText(offered)}
        />
      ))}
      {others.length > 0 ? (
        <Text variant="caption" numberOfLines={2}>
          {t('garages.also', { services: others.join(', ') })}
        </Text>
      ) : null}
    </ProviderCard>
  );
}
