import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../domain/dates.js';
import { usePayments } from '../../hooks/jobs/usePayments';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Takings } from './Takings';

/** What a provider took, a day at a time. `onOpen` is given the id of a payment's job. */
export function DayPayments({ role, emptyHelp, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [daysAgo, setDaysAgo] = useState(0);
  const date = addDays(useToday(), -daysAgo);
  const query = usePayments(role, date);

  const header = (
    <>
      <Row between>
        <IconButton
          filled
          icon="chevron-back"
          label={t('parking.yard.dayBefore')}
          onPress={() => setDaysAgo(daysAgo + 1)}
        />
        <Text variant="strong" aria-live="polite">
          {daysAgo === 0 ? t('common.today') : format.day(date)}
        </Text>
        <IconButton
          filled
          icon="chevron-forward"
          label={t('parking.yard.dayAfter')}
          disabled={daysAgo === 0}
          onPress={() => setDaysAgo(daysAgo - 1)}
        />
      </Row>
      {query.items.length > 0 && <Takings role={role} date={date} />}
    </>
  );

  return (
    <QueryList
      query={query}
      header={header}
      renderItem={({ subjectId, plate, amountTzs, method, at }) => (
        <Card>
          <ListRow
            title={format.money(amountTzs)}
            subtitle={[format.plate(plate), t(`payments.method.${method}`), format.time(at)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onOpen(subjectId)}
          />
        </Card>
      )}
      empty={{ icon: 'cash-outline', title: t('parking.yard.noPayments'), message: emptyHelp }}
    />
  );
}
