import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../context/dialogs';
import { useManagers } from '../../../hooks/owner/useManagers';
import { useEndAccess } from '../../../hooks/owner/useSharing';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function PeopleWithAccess({ vehicleId, people }) {
  const { t } = useTranslation();
  const format = useFormat();
  const endAccess = useEndAccess(vehicleId);
  const isManager = useVehicleRecord(vehicleId)?.access.role === 'manager';
  const hasManagers = useManagers().mine.length > 0 || isManager;
  if (people.length === 0) {
    return (
      <Card>
        <Text color="secondary">{t(hasManagers ? 'managers.noDriver' : 'sharing.nobody')}</Text>
      </Card>
    );
  }

  function sourceOf({ contact, until }) {
    if (until) return t('sharing.hiredUntil', { end: format.dateTime(until) });
    return contact?.startsWith('+') ? format.phone(contact) : contact;
  }

  async function end({ userId, displayName: name }) {
    const question = { title: t('sharing.endTitle', { name }), message: t('sharing.endHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('sharing.end'), danger: true }))) return;
    await endAccess(userId);
    toast(t('sharing.ended', { name }));
  }

  return (
    <Card list>
      {people.map((person) => (
        <ListRow
          key={person.userId}
          icon={person.until ? 'time-outline' : 'person-outline'}
          title={person.displayName}
          subtitle={sourceOf(person)}
          action={
            <Button
              variant="danger"
              label={t('common.remove')}
              aria-label={`${t('common.remove')}: ${person.displayName}`}
              onPress={() => end(person)}
            />
          }
        />
      ))}
    </Card>
  );
}
