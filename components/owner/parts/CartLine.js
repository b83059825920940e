import { useTranslation } from 'react-i18next';
import { useCart } from '../../../hooks/owner/useCart';
import { useFormat } from '../../../hooks/useFormat';
import { PartThumbnail } from '../../parts/PartThumbnail';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { QuantityStepper } from './QuantityStepper';

export function CartLine({ line: { part, qty, shortage, formerPriceTzs } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remove } = useCart();
  const now = format.money(part.priceTzs);
  const changes = [
    formerPriceTzs && t('cart.priceChanged', { before: format.money(formerPriceTzs), now }),
    shortage && t(`cart.shortage.${shortage}`, { stock: qty }),
  ].filter(Boolean);
  return (
    <Column gap="sm">
      <ListRow
        left={<PartThumbnail part={part} size={48} />}
        title={part.name}
        subtitle={t('cart.each', { price: now })}
        action={
          <IconButton
            icon="trash-outline"
            color="bad"
            label={t('cart.remove', { name: part.name })}
            onPress={() => remove(part.id)}
          />
        }
      />
      {changes.length > 0 && <Notice tone="warning" message={changes.join(' ')} />}
      {qty > 0 && (
        <Row between wrap>
          <QuantityStepper part={part} qty={qty} min={1} />
          <Text variant="strong">{format.money(qty * part.priceTzs)}</Text>
        </Row>
      )}
    </Column>
  );
}
