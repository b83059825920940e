import { useTranslation } from 'react-i18next';
import { showError } from '../../../context/dialogs';
import { addDays } from '../../../domain/dates.js';
import { useBookingActions } from '../../../hooks/bookings/useBookingActions';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldFrame } from '../../ui/FieldFrame';
import { SwitchRow } from '../../ui/SwitchRow';

const DAYS_OFFERED = 14;

/** Whether a started job has a bay, and for how long owners cannot book it. */
export function BayPlace({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { changeBay } = useBookingActions(booking.id);
  const change = (changes) => changeBay(changes).catch(showError);
  const days = Array.from({ length: DAYS_OFFERED }, (_, index) => addDays(today, index));
  return (
    <Card>
      <SwitchRow
        label={t('board.bay.inBay')}
        hint={t('board.bay.inBayHint')}
        value={!booking.outOfBay}
        onChange={(isIn) => change({ outOfBay: !isIn })}
      />
      {booking.outOfBay ? null : (
        <FieldFrame label={t('board.bay.until')} hint={t('board.bay.untilHint')}>
          <ChipGroup
            scroll
            clearable
            label={t('board.bay.until')}
            options={days.map((value) => ({ value, label: format.day(value) }))}
            value={booking.bayUntil}
            onChange={(date) => change({ bayUntil: date || null })}
          />
        </FieldFrame>
      )}
    </Card>
  );
}
