import { useTranslation } from 'react-i18next';
import { useStatusButton } from '../../../hooks/owner/useStatusButton';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

/** The ways to close an open reminder that its card does not already offer. */
export function ClosingActions({ reminder }) {
  const { t } = useTranslation();
  const buttonFor = useStatusButton();
  return (
    <Row>
      {reminder.source !== 'custom' && (
        <Button
          grow
          variant="quiet"
          label={t('reminders.markDone')}
          {...buttonFor(reminder, 'done')}
        />
      )}
      <Button
        grow
        variant="quiet"
        label={t(reminder.repeatMonths ? 'reminders.stopRepeating' : 'reminders.dismiss')}
        {...buttonFor(reminder, 'dismissed')}
      />
    </Row>
  );
}
