import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FLEET_FROM } from '../../../domain/fleet/filters.js';
import { groupBy } from '../../../domain/groupBy.js';
import { isOpen } from '../../../domain/records/reminders.js';
import { useFleetWords } from '../../../hooks/owner/useFleetWords';
import { useReminders } from '../../../hooks/owner/useReminders';
import { useManagedFleets } from '../../../hooks/usePeople';
import { useToday } from '../../../hooks/useToday';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { destinationOf, ReminderRow } from './ReminderRow';

const SHOWN_AT_FIRST = 4;
const SHOWN_AT_A_TAP = 10;

function ComingUp({ title, reminders, isFleet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useFleetWords();
  const today = useToday();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const first = reminders.slice(0, shown);
  const groupOf = ({ dueDate }) => (dueDate < today ? 'past' : dueDate.slice(0, 7));
  const startsGroup = (at) => at === 0 || groupOf(first[at]) !== groupOf(first[at - 1]);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card list>
        {first.map((reminder, at) => (
          <Fragment key={reminder.id}>
            {isFleet && startsGroup(at) && (
              <Text role="heading" aria-level={3} variant="overline">
                {words.group(groupOf(reminder))}
              </Text>
            )}
            <ReminderRow
              withPlate
              plateFirst={isFleet}
              reminder={reminder}
              onPress={() => navigation.navigate(...destinationOf(reminder))}
            />
          </Fragment>
        ))}
        {reminders.length > shown && (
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

/** Home's "Coming up", with each managed fleet's apart. Nothing when no reminder is open. */
export function UpcomingReminders() {
  const { t } = useTranslation();
  const managed = useManagedFleets();
  const isFleet = useVehicleRecords().length >= FLEET_FROM;
  const byFleet = groupBy(useReminders().filter(isOpen), ({ vehicle, access }) =>
    access.role === 'manager' ? vehicle.ownerId : 'own',
  );
  return [{ ownerId: 'own' }, ...managed]
    .filter(({ ownerId }) => byFleet.has(ownerId))
    .map(({ ownerId, name }) => (
      <ComingUp
        key={ownerId}
        title={[t('reminders.comingUp'), name].filter(Boolean).join(' · ')}
        reminders={byFleet.get(ownerId)}
        isFleet={isFleet}
      />
    ));
}
