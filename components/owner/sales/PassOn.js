import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../context/dialogs';
import { useSale } from '../../../hooks/owner/useSale';
import { InviteButton } from '../../invitations/InviteButton';
import { SentInvitations } from '../../invitations/SentInvitations';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SwitchField } from '../../ui/SwitchField';

/** What a seller can still do: offer the record to the buyer, or take the sale back. */
export function PassOn({ vehicle: { id: vehicleId, handedOver } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { undo } = useSale(vehicleId);
  if (handedOver) return <Notice tone="good" message={t('sales.handedOver')} />;

  async function takeBack() {
    if (!(await confirm({ title: t('sales.undoTitle'), message: t('sales.undoHelp') }))) return;
    await undo();
    navigation.replace('VehicleDetail', { vehicleId });
  }

  const subject = { kind: 'sale', subjectId: vehicleId };
  return (
    <>
      <InviteButton {...subject} label={t('sales.passOn')} help={t('sales.passOnHelp')}>
        <SwitchField name="costs" label={t('sales.withCosts')} />
        <SwitchField
          name="receipts"
          label={t('sales.withReceipts')}
          hint={t('sales.receiptsHelp')}
        />
      </InviteButton>
      <SentInvitations {...subject} />
      <Button variant="quiet" label={t('sales.undo')} onPress={takeBack} />
    </>
  );
}
