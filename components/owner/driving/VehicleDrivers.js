import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOver, turnsOf } from '../../../domain/drivers/assignments.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { LicencePill } from '../../driving/LicencePill';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

export function useTurnText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ since, lastDay }) => {
    const dates = { since: format.date(since), until: format.date(lastDay) };
    if (!lastDay) return t('driving.sinceDate', dates);
    return lastDay < since ? dates.since : t('driving.period', dates);
  };
}

/** Who drives a vehicle and who did, newest first. */
export function VehicleDrivers({ standing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const turnText = useTurnText();
  const turns = turnsOf(standing).reverse();
  return (
    <>
      {turns.length > 0 && (
        <>
          <SectionTitle>{t('driving.drivers')}</SectionTitle>
          <Card list>
            {turns.map((turn) => (
              <ListRow
                key={turn.id}
                title={turn.name}
                subtitle={turnText(turn)}
                right={!isOver(turn, today) && <LicencePill assignment={turn} />}
                onPress={() => navigation.navigate('Assignment', { id: turn.id })}
              />
            ))}
          </Card>
        </>
      )}
      <Button
        variant="dark"
        icon="id-card-outline"
        label={t(turns.length > 0 ? 'driving.newDriver' : 'driving.addDriver')}
        onPress={() => navigation.navigate('AssignmentForm', { vehicleId: standing.vehicle.id })}
      />
    </>
  );
}
