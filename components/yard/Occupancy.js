import { useTranslation } from 'react-i18next';
import { useOccupancy } from '../../hooks/yard/useYard';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

const UNKNOWN = '–';

export function Occupancy() {
  const { t } = useTranslation();
  const { data } = useOccupancy();
  return (
    <Row>
      <Stat
        label={t('yard.occupied')}
        value={data ? `${data.checkedIn} / ${data.activeSpaces}` : UNKNOWN}
      />
      <Stat
        label={t('yard.occupancy')}
        value={data ? `${Math.round(100 * data.occupancy)}%` : UNKNOWN}
      />
    </Row>
  );
}
