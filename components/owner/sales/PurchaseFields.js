import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { NumberField } from '../../ui/NumberField';

export function PurchaseFields({ isOpen }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isShown, setShown] = useState(isOpen);
  if (!isShown) {
    return <Button variant="link" label={t('sales.purchase.add')} onPress={() => setShown(true)} />;
  }
  return (
    <>
      <DateField
        name="purchaseDate"
        label={t('sales.purchase.date')}
        hint={t('sales.purchase.help')}
        max={today}
      />
      <NumberField name="purchaseOdometerKm" label={t('sales.purchase.reading')} suffix="km" />
    </>
  );
}
