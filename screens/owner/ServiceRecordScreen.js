import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/owner/history/MissingRecord';
import { RecordFacts } from '../../components/owner/history/RecordFacts';
import { Button } from '../../components/ui/Button';
import { FileThumbnails } from '../../components/ui/FileThumbnails';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { confirm, toast } from '../../context/dialogs';
import { vehicleLine } from '../../domain/vehicleName.js';
import { useServiceRecord } from '../../hooks/owner/useHistory';
import { useLateChange } from '../../hooks/owner/useLateChange';
import { useRecordEdits } from '../../hooks/useRecordEdits';

export default function ServiceRecordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { aboutDeleting } = useLateChange();
  const { save } = useRecordEdits();
  const { query, record, vehicleRecord, receipts } = useServiceRecord(route.params.id);
  if (!record) return <MissingRecord query={query} />;

  const { vehicle } = vehicleRecord;
  const { id: recordId, vehicleId, garageId } = record;
  const edit = () => navigation.navigate('ServiceRecordForm', { vehicleId, recordId });

  function book() {
    const work = { vehicleId, service: record.kinds[0] };
    if (garageId) navigation.navigate('BookingForm', { ...work, garageId });
    else navigation.navigate('GarageSearch', work);
  }

  async function remove() {
    const agreed = await confirm({
      title: t('history.record.deleteTitle'),
      message: aboutDeleting(record, t('history.record.deleteHelp')),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await save([{ resource: 'service-records', action: 'delete', recordId }]);
    toast(t('history.record.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('history.record.title')}
      subtitle={vehicleLine(vehicle)}
      actions={[{ icon: 'create-outline', label: t('history.form.edit'), onPress: edit }]}
    >
      <RecordFacts record={record} vehicle={vehicle} />
      {receipts.length > 0 && <SectionTitle>{t('history.field.receipts')}</SectionTitle>}
      <FileThumbnails files={receipts} title={t('history.field.receipts')} />
      <Button
        icon="calendar-outline"
        label={garageId ? t('history.record.bookAgain') : t('history.record.findGarage')}
        onPress={book}
      />
      <Button variant="danger" label={t('history.record.delete')} onPress={remove} />
    </Screen>
  );
}
