import { useTranslation } from 'react-i18next';
import { useManagedFleets } from '../../../hooks/usePeople';
import { useAccountId } from '../../../store/session';
import { ChoiceField } from '../../ui/ChoiceField';

/** Asks a manager whose a new vehicle is, as the field `ownerId`. Others see nothing. */
export function FleetField() {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const fleets = useManagedFleets();
  if (fleets.length === 0) return null;
  const options = [
    ...fleets.map(({ ownerId, name }) => ({ value: ownerId, label: name })),
    { value: accountId, label: t('managers.myOwn') },
  ];
  return <ChoiceField name="ownerId" label={t('managers.whose')} options={options} />;
}
