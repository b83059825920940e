import { ForListedDriver } from '../../components/owner/drivers/ForListedDriver';
import { HireForm } from '../../components/owner/drivers/HireForm';

export default function HireRequestScreen({ route }) {
  return (
    <ForListedDriver driverId={route.params.driverId}>
      {(driver) => <HireForm driver={driver} />}
    </ForListedDriver>
  );
}
