import { useTranslation } from 'react-i18next';
import { shortWeekdayName } from '../../../domain/formatDate.js';
import { runsOfDays } from '../../../domain/garages/hours.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const CLOSED_DAYS_SHOWN = 8;

export function OpeningHours({ schedule, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const closedDays = schedule.closedDays
    .filter((date) => date >= today)
    .slice(0, CLOSED_DAYS_SHOWN);

  const daysText = ({ first, last }) =>
    [...new Set([first, last])].map((day) => shortWeekdayName(day, format.language)).join(' – ');

  function hoursText(day) {
    if (!day) return t('garages.closed');
    const between = (opens, closes) =>
      t('garages.between', { opens: format.time(opens), closes: format.time(closes) });
    if (day.breakStarts)
      return `${between(day.opens, day.breakStarts)}\n${between(day.breakEnds, day.closes)}`;
    return day.opens === day.closes ? t('garages.allDay') : between(day.opens, day.closes);
  }

  return (
    <Card>
      {runsOfDays(schedule.hours).map((run) => (
        <Row key={run.first} between wrap>
          <Text color="secondary">{daysText(run)}</Text>
          <Text variant="strong">{hoursText(run.day)}</Text>
        </Row>
      ))}
      {closedDays.length > 0 ? (
        <>
          <Divider dashed />
          <Text>{t('garages.closedOn', { dates: closedDays.map(format.day).join(', ') })}</Text>
        </>
      ) : null}
      {children}
    </Card>
  );
}
