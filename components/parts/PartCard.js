import { useTranslation } from 'react-i18next';
import { groupThousands } from '../../domain/numbers.js';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { PartThumbnail } from './PartThumbnail';

export function StockPill({ stock }) {
  const { t } = useTranslation();
  if (stock === 0) return <Pill tone="bad" label={t('parts.soldOut')} />;
  return <Pill tone="good" label={t('parts.inStock', { stock: groupThousands(stock) })} />;
}

export const makesText = ({ compatibleMakes }, t) =>
  compatibleMakes.join(', ') || t('parts.anyMake');

export function PartCard({ part, note, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const subtitle = `${makesText(part, t)} · ${note}`;
  return (
    <Card onPress={onPress}>
      <ListRow left={<PartThumbnail part={part} />} title={part.name} subtitle={subtitle}>
        <Row between wrap>
          <Text variant="heading">{format.money(part.priceTzs)}</Text>
          <StockPill stock={part.stock} />
        </Row>
      </ListRow>
    </Card>
  );
}
