import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Takings } from '../../components/yard/parking/Takings';
import { addDays } from '../../domain/dates.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { usePayments } from '../../hooks/yard/useParking';

function Payments({ yard, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [daysAgo, setDaysAgo] = useState(0);
  const date = addDays(useToday(), -daysAgo);
  const query = usePayments(date);

  const dayChooser = (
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
  );

  return (
    <Screen
      title={t('parking.yard.payments')}
      subtitle={yard.businessName}
      scroll={false}
      top={dayChooser}
    >
      <QueryList
        query={query}
        header={query.items.length > 0 && <Takings date={date} />}
        renderItem={({ reservationId, amountTzs, method, at }) => (
          <Card>
            <ListRow
              title={format.money(amountTzs)}
              subtitle={`${t(`payments.method.${method}`)} · ${format.time(at)}`}
              onPress={() => onOpen(reservationId)}
            />
          </Card>
        )}
        empty={{
          icon: 'cash-outline',
          title: t('parking.yard.noPayments'),
          message: t('parking.yard.noPaymentsHelp'),
        }}
      />
    </Screen>
  );
}

export default function YardPaymentsScreen({ navigation }) {
  const open = (id) => navigation.navigate('YardReservation', { id });
  return (
    <ProviderGate servesJobs role="yard">
      {(yard) => <Payments yard={yard} onOpen={open} />}
    </ProviderGate>
  );
}
