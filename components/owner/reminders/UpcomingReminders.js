import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../domain/records/reminders.js';
import { useReminders } from '../../../hooks/owner/useReminders';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { destinationOf, ReminderRow } from './ReminderRow';

const SHOWN_AT_FIRST = 4;
const SHOWN_AT_A_TAP = 10;

/** Home's "Coming up", with its title. Nothing when no reminder is open. */
export function UpcomingReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const open = useReminders().filter(isOpen);
  if (open.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('reminders.comingUp')}</SectionTitle>
      <Card list>
        {open.slice(0, shown).map((reminder) => (
          <ReminderRow
            key={reminder.id}
            withPlate
            reminder={reminder}
            onPress={() => navigation.navigate(...destinationOf(reminder))}
          />
        ))}
        {open.length > shown && (
          <Button
            variant="link"
            label={t('common.loadMore')}
            onPress={() => setShown(shown + SHOWN_AT_A_TAP)}
          />
        )}
      </Card>
    </>
  );
}
