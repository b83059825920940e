import { useTranslation } from 'react-i18next';
import { DateField } from '../../ui/DateField';
import { useField } from '../../ui/Form';
import { NumberField } from '../../ui/NumberField';
import { SwitchRow } from '../../ui/SwitchRow';

/** Says that a reading is the first of a new odometer, and where the old one stopped. */
export function ReplacementFields({ today, onTurnOn }) {
  const { t } = useTranslation();
  const { value: isReplaced, onChange } = useField('isReplaced');

  function turn(on) {
    if (on) onTurnOn();
    onChange(on);
  }

  return (
    <>
      <SwitchRow value={isReplaced} onChange={turn} label={t('history.odometer.replaced')} />
      {isReplaced && (
        <>
          <NumberField
            name="oldOdometerKm"
            label={t('history.odometer.oldOne')}
            hint={t('history.odometer.oldOneHelp')}
            suffix="km"
          />
          <DateField name="date" label={t('history.odometer.replacedOn')} max={today} />
        </>
      )}
    </>
  );
}
