import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { daysAhead } from '../../../domain/bookings/slots.js';
import { swahiliTime, timeInTanzania } from '../../../domain/time.js';
import { useSlots } from '../../../hooks/owner/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { FieldFrame } from '../../ui/FieldFrame';
import { useField } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { ChoiceTile } from './ChoiceTile';
import { DayStrip } from './DayStrip';

function TimeGrid({ slots, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isSwahili = format.language === 'sw';
  return (
    <View role="radiogroup" aria-label={t('bookings.form.time')} style={styles.grid}>
      {slots.map(({ start }) => (
        <View key={start} style={[styles.cell, isSwahili && styles.wideCell]}>
          <ChoiceTile
            label={format.time(start)}
            selected={start === value}
            onPress={() => onChange(start)}
            style={styles.time}
          >
            <Text variant="strong" align="center">
              {isSwahili ? swahiliTime(timeInTanzania(start)) : timeInTanzania(start)}
            </Text>
            {isSwahili && <Text variant="caption" color="ink">{`(${timeInTanzania(start)})`}</Text>}
          </ChoiceTile>
        </View>
      ))}
    </View>
  );
}

function FreeTimes({ garageId, date, service, tryNextDay, ...field }) {
  const { t } = useTranslation();
  const query = useSlots(garageId, date, service);
  const free = query.data?.items.filter((slot) => slot.free > 0) ?? [];
  return (
    <QueryState query={query}>
      {free.length > 0 ? (
        <TimeGrid slots={free} {...field} />
      ) : (
        <Notice tone="warning" message={t('bookings.form.noSlots')} action={tryNextDay} />
      )}
    </QueryState>
  );
}

/** The form's `slotStart`: a day, then one of its times with room for the service. It opens on `firstDate`, if given. */
export function SlotField({ garage, firstDate, serviceName }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange, error } = useField('slotStart');
  const [wanted, setWanted] = useState(firstDate);
  const days = daysAhead(garage, useNow());
  const dates = days.filter(({ isBookable }) => isBookable).map(({ date }) => date);
  if (dates.length === 0) return <Notice tone="warning" message={t('bookings.form.noDays')} />;

  // The slots are the same for all work that takes one.
  const service = garage.services.find(
    ({ name, slots }) => name === serviceName && slots > 1,
  )?.name;
  const date = dates.includes(wanted) ? wanted : dates[0];
  const next = dates[dates.indexOf(date) + 1];

  function chooseDay(chosen) {
    if (chosen !== date && value) onChange(null);
    setWanted(chosen);
  }
  const tryNextDay = next && {
    label: t('bookings.form.nextDay', { day: format.day(next) }),
    onPress: () => chooseDay(next),
  };

  return (
    <>
      <FieldFrame label={t('bookings.form.day')}>
        <DayStrip label={t('bookings.form.day')} days={days} value={date} onChange={chooseDay} />
      </FieldFrame>
      <FieldFrame label={t('bookings.form.time')} error={error}>
        <FreeTimes {...{ garageId: garage.id, date, service, tryNextDay, value, onChange }} />
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '25%', padding: space.xs },
  wideCell: { width: '50%' },
  time: { flexGrow: 1 },
});
