import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/money/BalanceCard';
import { OwnEntries } from '../../components/money/OwnEntries';
import { Terms } from '../../components/money/Terms';
import { WaitingHandIns } from '../../components/owner/money/WaitingHandIns';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Button } from '../../components/ui/Button';
import { DetailRow } from '../../components/ui/DetailRow';
import { Notice } from '../../components/ui/Notice';
import { Plate } from '../../components/ui/Plate';
import { QueryState } from '../../components/ui/QueryState';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { turnOfEntry, waitingHandIns } from '../../domain/money/handIns.js';
import { balanceOf } from '../../domain/money/hesabu.js';
import { may } from '../../domain/records/access.js';
import { useTurn } from '../../hooks/money/useTurn';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

/** One driver's balance, terms and hand-ins, for that driver and for those who keep the vehicle. */
export default function HesabuScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { id } = route.params;
  const { record, turn, query } = useTurn(id);
  if (!turn) return <RecordNotHere title={t('driving.gone')} />;

  const balance = balanceOf(record, turn, today);
  const turnOf = turnOfEntry(record);
  const isTheirs = (handIn) => turnOf(handIn)?.id === id;
  const add = (resource) => () => navigation.navigate('Terms', { resource, assignmentId: id });
  const openStatement = () => navigation.navigate('Statement', { id });
  return (
    <Screen
      title={t('hesabu.title')}
      subtitle={turn.name}
      right={<Plate plate={record.vehicle.plate} />}
      footer={
        balance && (
          <Button variant="dark" label={t('hesabu.statement.title')} onPress={openStatement} />
        )
      }
    >
      <QueryState query={query}>
        {balance ? (
          <BalanceCard {...{ record, turn, balance }}>
            <DetailRow label={t('hesabu.statement.due')} value={format.money(balance.dueTzs)} />
            <DetailRow label={t('hesabu.statement.paid')} value={format.money(balance.paidTzs)} />
            <Text variant="caption">
              {t('hesabu.countedFrom', { date: format.date(balance.since) })}
            </Text>
          </BalanceCard>
        ) : (
          <Notice message={t('hesabu.noRate')} />
        )}
        {may(record.access, 'keep') && (
          <>
            <Row>
              <Button
                grow
                variant={balance ? 'quiet' : 'accent'}
                label={t('hesabu.newRate')}
                onPress={add('rates')}
              />
              {balance && (
                <Button
                  grow
                  variant="quiet"
                  label={t('hesabu.excuse')}
                  onPress={add('excused-days')}
                />
              )}
            </Row>
            <WaitingHandIns handIns={waitingHandIns(record).filter(isTheirs)} />
          </>
        )}
        <Terms record={record} turn={turn} />
        <OwnEntries
          record={record}
          entries={record.handIns.filter(isTheirs)}
          title={t('hesabu.handIns')}
          firstShown={10}
        />
      </QueryState>
    </Screen>
  );
}
