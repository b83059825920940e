import { useTranslation } from 'react-i18next';
import { useOwnerChoices } from '../../../hooks/usePeople';
import { ChoiceField } from '../../ui/ChoiceField';

/** Asks a manager whose a new vehicle is, as the field `ownerId`. Others see nothing. */
export function FleetField() {
  const { t } = useTranslation();
  const options = useOwnerChoices();
  if (options.length < 2) return null;
  return <ChoiceField name="ownerId" label={t('managers.whose')} options={options} />;
}
