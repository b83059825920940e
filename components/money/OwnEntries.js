import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inEntryOrder, isCountedAsTwin, twinsOf } from '../../domain/money/handIns.js';
import { HAND_IN } from '../../domain/money/ledger.js';
import { useFormat } from '../../hooks/useFormat';
import { useSyncState } from '../../hooks/useRecordEdits';
import { SyncStatePill } from '../owner/sync/SyncStatePill';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { SectionTitle } from '../ui/SectionTitle';

const MORE_SHOWN = 30;

function Entry({ entry: { id, kind, date, amountTzs, odometerKm, received } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { state } = useSyncState(id);
  const answer = !kind && (
    <Pill
      tone={received ? 'good' : 'warning'}
      label={received ? t('hesabu.received') : t('hesabu.waiting')}
    />
  );
  return (
    <ListRow
      title={`${t(`money.kind.${kind ?? HAND_IN}`)} · ${format.money(amountTzs)}`}
      subtitle={[format.day(date), format.km(odometerKm)].filter(Boolean).join(' · ')}
      right={state === 'synced' ? answer : <SyncStatePill state={state} />}
      onPress={() => navigation.navigate('MoneyForm', { id })}
    />
  );
}

/** One driver's hand-ins and costs, newest first. A hand-in that was entered by both is listed once. */
export function OwnEntries({ record, entries, title, firstShown }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(firstShown);
  const twins = twinsOf(record);
  const listed = entries
    .filter((one) => !(one.received && isCountedAsTwin(one, twins)))
    .sort((a, b) => inEntryOrder(b, a));
  if (listed.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card list>
        {listed.slice(0, count).map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
      </Card>
      {listed.length > count && (
        <Button
          variant="quiet"
          label={t('common.loadMore')}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </>
  );
}
