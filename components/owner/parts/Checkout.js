import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DELIVERY_KINDS, handoverFields } from '../../../domain/parts/orders.js';
import { useCheckout } from '../../../hooks/owner/useCart';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { PhoneField } from '../../ui/PhoneField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { CartLine } from './CartLine';

export function Checkout({ cart, onPlaced }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { supplier, lines, items, totalTzs, hasChanged, online, place } = useCheckout(cart);
  const form = useZodForm({
    schema: handoverFields,
    defaults: { delivery: 'pickup', address: '', phone: '' },
    onSubmit: async (handover) => onPlaced(await place(handover)),
  });
  const isDelivery = useWatch({ control: form.control, name: 'delivery' }) === 'delivery';
  const total = format.money(totalTzs);
  const kinds = DELIVERY_KINDS.map((value) => ({ value, label: t(`orders.delivery.${value}`) }));

  return (
    <Screen
      title={t('cart.title')}
      subtitle={supplier.businessName}
      footer={
        <SubmitButton
          form={form}
          label={t('cart.place', { total })}
          disabled={items.length === 0}
        />
      }
    >
      {!online && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('cart.needsConnection')} />
      )}
      {hasChanged && <Notice tone="warning" message={t('cart.changed')} />}
      <Card>
        {lines.map((line) => (
          <CartLine key={line.part.id} line={line} />
        ))}
        <Divider dashed />
        <DetailRow total label={t('payments.total')} value={total} />
        <Text variant="caption">{t('cart.payHelp')}</Text>
      </Card>
      <Form form={form}>
        <ChoiceField
          name="delivery"
          label={t('cart.handover')}
          hint={
            isDelivery ? t('cart.deliveryHint') : t('cart.pickupAt', { address: supplier.address })
          }
          options={kinds}
        />
        {isDelivery && (
          <TextField name="address" label={t('orders.address')} hint={t('cart.addressHint')} />
        )}
        <PhoneField name="phone" label={t('orders.phone')} hint={t('cart.phoneHint')} />
      </Form>
    </Screen>
  );
}
