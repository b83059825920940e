import { useTranslation } from 'react-i18next';
import { useSetReminderStatus } from '../../../hooks/owner/useSetReminderStatus';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

/** The ways to close an open reminder that its card does not already offer. */
export function ClosingActions({ reminder }) {
  const { t } = useTranslation();
  const setStatus = useSetReminderStatus();
  return (
    <Row>
      {reminder.source !== 'custom' && (
        <Button
          grow
          variant="quiet"
          label={t('reminders.markDone')}
          onPress={() => setStatus(reminder, 'done')}
        />
      )}
      <Button
        grow
        variant="quiet"
        label={t(reminder.repeatMonths ? 'reminders.stopRepeating' : 'reminders.dismiss')}
        onPress={() => setStatus(reminder, 'dismissed')}
      />
    </Row>
  );
}
