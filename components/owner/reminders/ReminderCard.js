import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { isOpen } from '../../../domain/records/reminders.js';
import { reminderName, repeatText } from '../../../domain/records/reminderWords.js';
import { useStatusButton } from '../../../hooks/owner/useStatusButton';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Byline } from '../managers/Byline';
import { SyncBadge } from '../sync/SyncBadge';
import { destinationOf, ReminderRow } from './ReminderRow';

function MainAction({ reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonFor = useStatusButton();
  const { source, status, renewed, access } = reminder;
  const look = { grow: true, variant: status === 'sent' ? 'accent' : 'quiet' };

  if (!isOpen(reminder) && !renewed && may(access, 'keep')) {
    return <Button {...look} label={t('reminders.reopen')} {...buttonFor(reminder, 'scheduled')} />;
  }
  if (source === 'custom') {
    return <Button {...look} label={t('reminders.markDone')} {...buttonFor(reminder, 'done')} />;
  }
  return (
    <Button
      {...look}
      label={t(source === 'service' ? 'reminders.bookService' : 'reminders.openDocument')}
      onPress={() => navigation.navigate(...destinationOf(reminder))}
    />
  );
}

/** A reminder with the one thing to do about it. `children` are further actions. */
export function ReminderCard({ reminder, onEdit, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, source, notifyOn, repeatMonths } = reminder;
  const stored = useVehicleRecord(reminder.vehicleId)?.reminders.find((one) => one.id === id);
  return (
    <Card>
      <ReminderRow reminder={reminder}>
        {repeatMonths ? <Text variant="caption">{repeatText(repeatMonths, t)}</Text> : null}
        {source === 'custom' && <SyncBadge recordId={id} />}
        {source === 'custom' && stored && <Byline entry={stored} />}
      </ReminderRow>
      {notifyOn ? (
        <Text variant="caption">{t('reminders.nextNotice', { date: format.date(notifyOn) })}</Text>
      ) : null}
      <Divider dashed />
      <Row>
        <MainAction reminder={reminder} />
        {onEdit ? (
          <IconButton
            filled
            icon="create-outline"
            label={t('reminders.change', { name: reminderName(reminder, t) })}
            onPress={onEdit}
          />
        ) : null}
      </Row>
      {children}
    </Card>
  );
}
