import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lastPrice } from '../../domain/money/fuel.js';
import { readMoney } from '../../domain/money.js';
import { FUEL_UNITS } from '../../domain/records/resources/money.js';
import { useFormat } from '../../hooks/useFormat';
import { ChoiceField } from '../ui/ChoiceField';
import { MoneyField } from '../ui/MoneyField';
import { NumberField } from '../ui/NumberField';
import { SwitchField } from '../ui/SwitchField';
import { TextField } from '../ui/TextField';

const WATCHED = ['fuelUnit', 'amountTzs', 'pricePerLitreTzs', 'litres'];

/** All that fuel may have beside its amount. `showsMore` adds what few people enter. */
export function FuelFields({ form, record, lastReading, showsMore }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [unit, amount, price, litres] = useWatch({ control: form.control, name: WATCHED });
  const bought = readMoney(amount ?? '').value / readMoney(price ?? '').value;
  const quantity = Number.isFinite(bought) && bought.toFixed(1);
  const odometer = (
    <NumberField
      name="odometerKm"
      label={t('money.form.odometer')}
      suffix="km"
      hint={lastReading && t('history.form.lastReading', { km: format.km(lastReading.odometerKm) })}
    />
  );
  if (record.vehicle.fuel === 'electric') return odometer;
  return (
    <>
      {record.vehicle.fuel === 'petrol_cng' && (
        <ChoiceField
          name="fuelUnit"
          label={t('money.form.fuelUnit')}
          options={FUEL_UNITS.map((value) => ({ value, label: t(`money.form.unit.${value}`) }))}
          onChange={(chosen) => form.setValue('pricePerLitreTzs', lastPrice(record, chosen))}
        />
      )}
      {odometer}
      <SwitchField name="fullTank" label={t('money.form.fullTank')} />
      {showsMore && (
        <TextField name="litres" label={t(`money.form.quantity.${unit}`)} inputMode="decimal" />
      )}
      {!litres && (
        <MoneyField
          name="pricePerLitreTzs"
          label={t(`money.form.price.${unit}`)}
          hint={quantity ? t(`money.form.buys.${unit}`, { quantity }) : undefined}
        />
      )}
      {showsMore && <SwitchField name="missedFill" label={t('money.form.missedFill')} />}
    </>
  );
}
