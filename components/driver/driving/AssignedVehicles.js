import { ownTurn } from '../../../domain/drivers/assignments.js';
import { may } from '../../../domain/records/access.js';
import { useVehicleStandings } from '../../../hooks/owner/usePapers';
import { useToday } from '../../../hooks/useToday';
import { DrivenVehicle } from './DrivenVehicle';

/** The vehicles whose owners have named the user as their driver. */
export function AssignedVehicles() {
  const today = useToday();
  return useVehicleStandings()
    .filter((standing) => !may(standing.access, 'keep') && ownTurn(standing, today))
    .map((standing) => <DrivenVehicle key={standing.vehicle.id} standing={standing} />);
}
