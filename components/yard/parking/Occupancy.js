import { useTranslation } from 'react-i18next';
import { useOccupancy } from '../../../hooks/yard/useParking';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';

const UNKNOWN = '–';

export function Occupancy({ showSpaces }) {
  const { t } = useTranslation();
  const { data } = useOccupancy();
  if (data?.activeSpaces === 0) {
    return <Notice tone="warning" message={t('parking.yard.noSpacesHelp')} action={showSpaces} />;
  }
  return (
    <Row>
      <Stat
        label={t('parking.yard.occupied')}
        value={data ? `${data.checkedIn} / ${data.activeSpaces}` : UNKNOWN}
      />
      <Stat
        label={t('parking.yard.occupancy')}
        value={data ? `${Math.round(100 * data.occupancy)}%` : UNKNOWN}
      />
    </Row>
  );
}
