import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/dates.js';
import { may } from '../../../domain/records/access.js';
import { isOpen } from '../../../domain/records/reminders.js';
import { useReminders } from '../../../hooks/owner/useReminders';
import { useFileTransfers } from '../../../hooks/useFileTransfers';
import { useToday } from '../../../hooks/useToday';
import { useRecordsStatus, useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Loading } from '../../ui/Loading';
import { QueryFallback } from '../../ui/QueryState';
import { QueryList } from '../../ui/QueryList';
import { SectionTitle } from '../../ui/SectionTitle';
import { DevicePermissionNotice } from './DevicePermissionNotice';
import { HibernationNotice } from './HibernationNotice';
import { ReminderCard } from './ReminderCard';
import { ServiceIntervalCard } from './ServiceIntervalCard';

// Android pauses an app after about three months, which no nearer reminder has to outlast.
const FAR_DAYS = 60;

export function RemindersTab({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloadFile } = useFileTransfers();
  const { vehicle, access } = useVehicleRecord(vehicleId) ?? {};
  const { hasHistory, problem, refetch } = useRecordsStatus();
  const reminders = useReminders(vehicleId);
  const farDate = addDays(useToday(), FAR_DAYS);
  if (!vehicle) return <Loading />;
  if (!hasHistory) return <QueryFallback query={{ error: problem, refetch }} />;

  const mayEdit = may(access, 'keep');
  const open = reminders.filter(isOpen);
  // A renewed paper's reminder has nothing left to do or to undo.
  const closed = reminders.filter((one) => !isOpen(one) && !one.renewed).reverse();
  const openForm = (params) => navigation.navigate('ReminderForm', params);
  const addToCalendar = () =>
    downloadFile('/calendar.ics', { name: `${vehicle.plate}.ics`, params: { vehicleId } });

  const renderItem = (reminder) => (
    <Column gap="md">
      {reminder === closed[0] && <SectionTitle>{t('reminders.closed')}</SectionTitle>}
      <ReminderCard
        reminder={reminder}
        onEdit={
          mayEdit && reminder.source !== 'licence'
            ? () => openForm({ reminderId: reminder.id })
            : undefined
        }
      />
    </Column>
  );

  return (
    <QueryList
      items={[...open, ...closed]}
      renderItem={renderItem}
      header={open.length > 0 && <DevicePermissionNotice />}
      empty={{
        icon: 'alarm-outline',
        title: t('reminders.empty'),
        message: t(mayEdit ? 'reminders.emptyHelp' : 'reminders.emptyShared'),
      }}
      footer={
        <>
          {mayEdit && (
            <>
              <Button
                icon="add"
                label={t('reminders.add')}
                onPress={() => openForm({ vehicleId })}
              />
              <ServiceIntervalCard
                vehicle={vehicle}
                hasService={reminders.some(({ source }) => source === 'service')}
                onPress={() => openForm({ reminderId: vehicleId })}
              />
            </>
          )}
          {open.length > 0 && (
            <Button
              variant="quiet"
              icon="calendar-outline"
              label={t('reminders.addToCalendar')}
              onPress={addToCalendar}
            />
          )}
          {open.some(({ dueDate }) => dueDate > farDate) && <HibernationNotice once />}
        </>
      }
    />
  );
}
