import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { onlyPresetOf, presetsOf, usuallyRenews } from '../../../domain/records/paperEdits.js';
import {
  DOCUMENT_TYPES,
  isOnePerVehicle,
  isPersonal,
} from '../../../domain/records/paperPresets.js';
import { ChoiceField } from '../../ui/ChoiceField';
import { TextField } from '../../ui/TextField';

export function PaperKindFields({ form, fixedType }) {
  const { t } = useTranslation();
  const [type, preset, title] = useWatch({
    control: form.control,
    name: ['type', 'preset', 'title'],
  });
  const presets = presetsOf(type);

  function follow(kind) {
    form.setValue('preset', kind.preset);
    form.setValue('renews', usuallyRenews(kind));
    // An owner's own choice to hide a paper outlives a change of its kind.
    const wasHiddenByChoice = form.getValues('personal') && !isPersonal({ type, preset });
    form.setValue('personal', wasHiddenByChoice || isPersonal(kind));
  }

  return (
    <>
      {!fixedType && (
        <ChoiceField
          name="type"
          label={t('papers.type')}
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documentType.${value}`) }))}
          onChange={(chosen) =>
            chosen !== type && follow({ type: chosen, preset: onlyPresetOf(chosen) })
          }
        />
      )}
      {presets.length > 1 && (
        <ChoiceField
          clearable
          name="preset"
          label={t('papers.preset')}
          options={presets.map((value) => ({ value, label: t(`preset.${value}`) }))}
          onChange={(chosen) => follow({ type, preset: chosen })}
        />
      )}
      {title || (!preset && !isOnePerVehicle({ type })) ? (
        <TextField name="title" label={t('papers.title')} />
      ) : null}
    </>
  );
}
