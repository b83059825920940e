import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';

export function Rating({ provider: { ratingAvg, ratingCount } }) {
  const { t } = useTranslation();
  if (!ratingCount) return <Text variant="caption">{t('reviews.noneYet')}</Text>;
  return (
    <Row wrap gap="xs">
      <Stars value={ratingAvg} />
      <Text variant="strong">{ratingAvg.toFixed(1)}</Text>
      <Text variant="caption">{t('reviews.count', { count: ratingCount })}</Text>
    </Row>
  );
}
