import { Timeline } from './Timeline';

export function HistoryTab({ vehicleId }) {
  return <Timeline vehicleId={vehicleId} />;
}
