import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  backwardSteps,
  isReplacement,
  resourceOfReading,
} from '../../../domain/records/odometer.js';
import { useFormat } from '../../../hooks/useFormat';
import { useByline } from '../../../hooks/usePeople';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { SectionTitle } from '../../ui/SectionTitle';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

export function ReadingList({ vehicleId, readings, mayCorrect, onCorrect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bylineOf = useByline(vehicleId);
  const [count, setCount] = useState(FIRST_SHOWN);
  if (readings.length === 0) return null;

  const outOfOrder = new Set(backwardSteps(readings).flat());
  const sourceOf = (reading) => {
    if (isReplacement(reading)) {
      return t('history.odometer.replacedAt', { km: format.km(reading.oldOdometerKm) });
    }
    const resource = resourceOfReading(reading);
    if (resource === 'service-records') return t('history.odometer.fromService');
    if (resource === 'expenses') return t(`money.kind.${reading.kind}`);
    return bylineOf(reading);
  };
  const newest = readings.slice(-count).reverse();
  return (
    <>
      <SectionTitle>{t('history.odometer.readings')}</SectionTitle>
      <Card inset list>
        {newest.map((reading) => (
          <ListRow
            key={reading.id}
            title={format.km(reading.odometerKm)}
            subtitle={[format.date(reading.date), sourceOf(reading)].filter(Boolean).join(' · ')}
            action={
              mayCorrect(reading) && (
                <IconButton
                  icon="create-outline"
                  label={t('history.odometer.correctOne', { km: format.km(reading.odometerKm) })}
                  onPress={() => onCorrect(reading)}
                />
              )
            }
          >
            {outOfOrder.has(reading) && (
              <Pill tone="warning" label={t('history.odometer.outOfOrder')} />
            )}
          </ListRow>
        ))}
      </Card>
      {readings.length > count && (
        <Button
          variant="quiet"
          label={t('common.loadMore')}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </>
  );
}
