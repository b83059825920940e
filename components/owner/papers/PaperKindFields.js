import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { onlyPresetOf, presetsOf } from '../../../domain/records/paperEdits.js';
import {
  DOCUMENT_TYPES,
  isOnePerVehicle,
  isPersonal,
  kindOf,
} from '../../../domain/records/paperPresets.js';
import { ChoiceField } from '../../ui/ChoiceField';
import { TextField } from '../../ui/TextField';

/** The form's kind of paper, and `follow(kind)`, which keeps the fields that depend on it in step. */
function useKind(form) {
  const name = ['type', 'preset', 'title'];
  const [type, preset, title] = useWatch({ control: form.control, name });

  function follow(kind) {
    form.setValue('preset', kind.preset);
    // What it renewed or replaced was of the kind that it no longer is.
    if (kindOf(kind) !== kindOf({ type, preset })) {
      form.setValue('renews', false);
      form.setValue('replaces', false);
    }
    // An owner's own choice to hide a paper outlives a change of its kind.
    const wasHiddenByChoice = form.getValues('personal') && !isPersonal({ type, preset });
    form.setValue('personal', wasHiddenByChoice || isPersonal(kind));
  }

  return { type, preset, title, follow };
}

function PresetField({ type, follow }) {
  const { t } = useTranslation();
  const presets = presetsOf(type);
  if (presets.length < 2) return null;
  return (
    <ChoiceField
      clearable
      name="preset"
      label={t('papers.preset')}
      options={presets.map((value) => ({ value, label: t(`preset.${value}`) }))}
      onChange={(chosen) => follow({ type, preset: chosen })}
    />
  );
}

/** What decides the paper's kind. It is short, so that the expiry date below it is in sight. */
export function PaperKindFields({ form, fixedType }) {
  const { t } = useTranslation();
  const { type, follow } = useKind(form);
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
      {!isOnePerVehicle({ type }) && <PresetField type={type} follow={follow} />}
    </>
  );
}

/** What only names the paper: its title, or the class of an insurance. */
export function PaperNameFields({ form }) {
  const { t } = useTranslation();
  const { type, preset, title, follow } = useKind(form);
  const isNamedByType = isOnePerVehicle({ type });
  return (
    <>
      {isNamedByType && <PresetField type={type} follow={follow} />}
      {title || (type && !preset && !isNamedByType) ? (
        <TextField name="title" label={t('papers.title')} />
      ) : null}
    </>
  );
}
