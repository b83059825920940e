import { useTranslation } from 'react-i18next';
import { DeleteEntryButton } from '../../components/driving/DeleteEntryButton';
import { LicencePill } from '../../components/driving/LicencePill';
import { InviteButton } from '../../components/invitations/InviteButton';
import { useTurnText } from '../../components/owner/driving/VehicleDrivers';
import { Byline } from '../../components/owner/managers/Byline';
import { SyncBadge } from '../../components/owner/sync/SyncBadge';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Button } from '../../components/ui/Button';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { FileThumbnails } from '../../components/ui/FileThumbnails';
import { ListRow } from '../../components/ui/ListRow';
import { Plate } from '../../components/ui/Plate';
import { Screen } from '../../components/ui/Screen';
import { isOver, licenceAsPaper, turnsOf } from '../../domain/drivers/assignments.js';
import { may } from '../../domain/records/access.js';
import { usePaperWords } from '../../hooks/owner/usePaperWords';
import { useEntry } from '../../hooks/useDriving';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

export default function AssignmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  const turnText = useTurnText();
  const today = useToday();
  const { id } = route.params;
  const { record, entry } = useEntry('assignments', id);
  if (!entry) return <RecordNotHere title={t('driving.gone')} />;

  const { vehicleId, name, phone, fileUrl, driverUserId } = entry;
  const turn = turnsOf(record).find((one) => one.id === id);
  const licence = licenceAsPaper(entry);
  const keeps = may(record.access, 'keep');
  const open = (screen, params) => () => navigation.navigate(screen, { vehicleId, ...params });
  const renew = keeps
    ? { label: t('driving.editDriver'), onPress: open('AssignmentForm', { id }) }
    : { label: t('driving.sendLicence'), onPress: open('OfferedPaperForm', { renewsId: id }) };

  return (
    <Screen
      title={name}
      subtitle={turnText(turn)}
      right={<Plate plate={record.vehicle.plate} />}
      footer={<Button variant="dark" {...renew} />}
    >
      <SyncBadge recordId={id} />
      <Card>
        <ListRow
          title={words.name(licence)}
          subtitle={words.validity(licence)}
          right={<LicencePill assignment={entry} />}
        />
        <FileThumbnails files={fileUrl ? [entry] : []} title={words.name(licence)} />
        <Byline entry={entry} />
      </Card>
      <Card list>
        <ListRow
          icon="cash-outline"
          title={t('hesabu.title')}
          onPress={() => navigation.navigate('Hesabu', { id })}
        />
      </Card>
      {keeps && <CallButton phone={phone} label={format.phone(phone)} />}
      {keeps && !driverUserId && !isOver(turn, today) && (
        <InviteButton
          kind="vehicle"
          subjectId={vehicleId}
          suggestedPhone={phone}
          label={t('sharing.invite')}
          help={t('driving.inviteHelp')}
        />
      )}
      <DeleteEntryButton
        record={record}
        resource="assignments"
        entry={entry}
        message={t('driving.deleteDriverHelp')}
      />
    </Screen>
  );
}
