import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_QUOTE_ITEMS, totalOf } from '../../../domain/bookings/quotes.js';
import { MAX_TZS, readMoney } from '../../../domain/money.js';
import { useFormat } from '../../../hooks/useFormat';
import { errorText } from '../../../utils/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { IconButton } from '../../ui/IconButton';
import { MoneyField } from '../../ui/MoneyField';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';

export const BLANK_ITEM = { description: '', amountTzs: '' };

/** The sum of the typed `items`, less any `discountTzs`. */
export function RunningTotal({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [items, discount] = useWatch({ control, name: ['items', 'discountTzs'] });
  const amountOf = (typed) => readMoney(typed ?? '').value ?? 0;
  const total =
    totalOf(items.map((item) => ({ amountTzs: amountOf(item.amountTzs) }))) - amountOf(discount);
  if (total < 0) return <Notice tone="bad" message={errorText('discount_too_large')} />;
  if (total > MAX_TZS) return <Notice tone="bad" message={errorText('money_too_large')} />;
  return <DetailRow total label={t('bookings.quote.total')} value={format.money(total)} />;
}

function ItemFields({ index, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Card>
      <TextField
        name={`items.${index}.description`}
        label={t('bookings.garage.quote.item', { number })}
      />
      <Row align="flex-end">
        <MoneyField
          grow
          name={`items.${index}.amountTzs`}
          label={t('bookings.garage.quote.amount', { number })}
        />
        {onRemove ? (
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('bookings.garage.quote.removeItem', { number })}
            onPress={onRemove}
          />
        ) : null}
      </Row>
    </Card>
  );
}

/** The lines of a quote or a bill, as the form's `items`. */
export function ItemList({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <ItemFields key={id} index={index} onRemove={fields.length > 1 && (() => remove(index))} />
      ))}
      {fields.length < MAX_QUOTE_ITEMS && (
        <Button
          variant="quiet"
          icon="add"
          label={t('bookings.garage.quote.addItem')}
          onPress={() => append(BLANK_ITEM)}
        />
      )}
    </>
  );
}
