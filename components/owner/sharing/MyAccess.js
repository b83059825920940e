import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../context/dialogs';
import { useEndAccess } from '../../../hooks/owner/useSharing';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** For someone else's vehicle: whose it is, and the way out. */
export function MyAccess({ vehicleId, access: { ownerName, items } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const endAccess = useEndAccess(vehicleId);
  const until = items[0]?.until;

  async function leave() {
    const question = { title: t('sharing.leaveTitle'), message: t('sharing.leaveHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('sharing.leave'), danger: true }))) return;
    await endAccess();
    navigation.popToTop();
  }

  return (
    <Card>
      <ListRow
        icon="person-outline"
        title={t('sharing.sharedBy', { name: ownerName })}
        subtitle={
          until ? t('sharing.hiredUntil', { end: format.dateTime(until) }) : t('sharing.noEnd')
        }
      />
      <Button variant="danger" label={t('sharing.leaveVehicle')} onPress={leave} />
    </Card>
  );
}
