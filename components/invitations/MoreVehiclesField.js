import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '../../domain/records/access.js';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleRecords } from '../../hooks/useVehicleRecords';
import { Button } from '../ui/Button';
import { ChoiceField } from '../ui/ChoiceField';

/** The same owner's other vehicles, to go in one invitation with `vehicleId`. */
export function MoreVehiclesField({ name, vehicleId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const kept = useVehicleRecords().filter(({ access }) => may(access, 'keep'));
  const vehicles = kept.map(({ vehicle }) => vehicle);
  const ownerId = vehicles.find(({ id }) => id === vehicleId)?.ownerId;
  const options = vehicles
    .filter((one) => one.ownerId === ownerId && one.id !== vehicleId)
    .map(({ id, plate }) => ({ value: id, label: format.plate(plate) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  if (options.length === 0) return null;
  const label = t('invitations.moreVehicles');
  if (!isOpen)
    return <Button variant="link" icon="add" label={label} onPress={() => setOpen(true)} />;
  return <ChoiceField multiple name={name} label={label} options={options} />;
}
