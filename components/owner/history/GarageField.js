import { useTranslation } from 'react-i18next';
import { useGarageChoices } from '../../../hooks/owner/useGarageChoices';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { useField } from '../../ui/Form';
import { Input } from '../../ui/Input';

/** One of our garages, picked from the chips, or just a name. Typing ends the link to ours. */
export function GarageField() {
  const { t } = useTranslation();
  const name = useField('garageName');
  const id = useField('garageId');
  const typed = name.value ?? '';
  const choices = useGarageChoices(typed, !id.value).filter(
    ({ garageId, garageName }) => !id.value && (garageId || garageName !== typed),
  );

  function set({ garageId = null, garageName }) {
    id.onChange(garageId);
    name.onChange(garageName);
  }

  return (
    <Input
      label={t('history.field.garageName')}
      placeholder={t('common.optional')}
      hint={id.value ? t('history.form.listedGarage') : undefined}
      value={typed}
      onChangeText={(garageName) => set({ garageName })}
      error={name.error}
      below={
        choices.length > 0 && (
          <ChipRow scroll>
            {choices.map((garage) => (
              <Chip
                key={garage.garageId ?? garage.garageName}
                label={garage.garageName}
                icon={garage.garageId ? 'shield-checkmark-outline' : 'time-outline'}
                onPress={() => set(garage)}
              />
            ))}
          </ChipRow>
        )
      }
    />
  );
}
