import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ProviderCard } from '../../providers/ProviderCard';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const experienceOf = ({ experienceYears: count }, t) => t('drivers.years', { count });

export function DriverCard({ driver, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const classes = t('drivers.classes', { classes: driver.licenceClasses.join(', ') });
  // A driver's position is stored to about a kilometre, so metres would mislead.
  const distanceKm = Math.max(1, driver.distanceKm);
  return (
    <ProviderCard provider={{ ...driver, address: driver.area, distanceKm }} onPress={onPress}>
      <Divider dashed />
      <Row between wrap>
        <Text variant="caption">{`${experienceOf(driver, t)} · ${classes}`}</Text>
        <Text variant="strong">
          {t('drivers.perDay', { rate: format.money(driver.dailyRateTzs) })}
        </Text>
      </Row>
    </ProviderCard>
  );
}

export function DriverFacts({ driver, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const languages = driver.languages.map((code) => t(`drivers.language.${code}`));
  return (
    <Card>
      {children}
      <DetailRow label={t('drivers.area')} value={driver.area} />
      <DetailRow label={t('drivers.languages')} value={languages.join(', ')} />
      <DetailRow label={t('drivers.experience')} value={experienceOf(driver, t)} />
      <DetailRow label={t('providers.classes')} value={driver.licenceClasses.join(', ')} />
      <Divider dashed />
      <DetailRow total label={t('drivers.dailyRate')} value={format.money(driver.dailyRateTzs)} />
    </Card>
  );
}
