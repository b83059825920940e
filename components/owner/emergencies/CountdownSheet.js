import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTDOWN_SECONDS, INCIDENT_TYPES } from '../../../domain/emergencies/emergency.js';
import { useCountdown } from '../../../hooks/useCountdown';
import { PoliceCall } from '../../emergencies/PoliceCall';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function CountdownSheet({ draft, onCancel, onDone }) {
  const { t } = useTranslation();
  const [seconds] = useCountdown(COUNTDOWN_SECONDS);
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (seconds === 0) finish();
  }, [seconds]);

  const footer = (
    <>
      <Row>
        <Button grow variant="dark" label={t('common.cancel')} onPress={onCancel} />
        <Button grow label={t('emergencies.sendNow')} onPress={onDone} />
      </Row>
      <PoliceCall />
    </>
  );
  return (
    <Sheet
      visible
      title={t('emergencies.countdown', { seconds })}
      onClose={onCancel}
      footer={footer}
    >
      <Text variant="strong">{t('emergencies.whatHappened')}</Text>
      <ChipGroup
        label={t('emergencies.whatHappened')}
        options={INCIDENT_TYPES.map((value) => ({ value, label: t(`emergencies.type.${value}`) }))}
        value={draft.type}
        onChange={draft.setType}
      />
      {draft.vehicles.length > 0 && (
        <>
          <Text variant="strong">{t('emergencies.vehicle')}</Text>
          <ChipGroup
            scroll
            clearable
            label={t('emergencies.vehicle')}
            options={draft.vehicles}
            value={draft.vehicleId}
            onChange={draft.setVehicleId}
          />
        </>
      )}
    </Sheet>
  );
}
