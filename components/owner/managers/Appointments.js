import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../context/dialogs';
import { useEndManaging } from '../../../hooks/owner/useManagers';
import { useFormat } from '../../../hooks/useFormat';
import { useUnsentEdits } from '../../../hooks/useRecordEdits';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** My managers, with `action` "remove"; or the owners for whom I manage, with "leave". */
export function Appointments({ items, action }) {
  const { t } = useTranslation();
  const format = useFormat();
  const endManaging = useEndManaging();
  const edits = useUnsentEdits();
  const vehicles = useVehicleRecords().map(({ vehicle }) => vehicle);
  const isLeaving = action === 'leave';
  const nameOf = ({ ownerName, displayName }) => (isLeaving ? ownerName : displayName);
  const label = t(`managers.${action}.action`);

  function unsentWarning({ ownerId }) {
    const ids = new Set(vehicles.filter((one) => one.ownerId === ownerId).map(({ id }) => id));
    const count = edits.filter(({ vehicleId }) => ids.has(vehicleId)).length;
    return isLeaving && count > 0 && t('managers.unsent', { count });
  }

  async function end(appointment) {
    const name = nameOf(appointment);
    const sure = await confirm({
      title: t(`managers.${action}.title`, { name }),
      message: [unsentWarning(appointment), t(`managers.${action}.help`)]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: label,
      danger: true,
    });
    if (!sure) return;
    await endManaging(appointment);
    toast(t(`managers.${action}.done`, { name }));
  }

  return (
    <Card list>
      {items.map((one) => (
        <ListRow
          key={one.ownerId + one.userId}
          icon="briefcase-outline"
          title={nameOf(one)}
          subtitle={t('managers.since', { date: format.date(one.createdAt) })}
          action={
            <Button
              variant="danger"
              label={label}
              aria-label={`${label}: ${nameOf(one)}`}
              onPress={() => end(one)}
            />
          }
        />
      ))}
    </Card>
  );
}
