import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE } from '../../../domain/money/ledger.js';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SyncBadge } from '../sync/SyncBadge';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 30;

export function MonthEntries({ lines, hasIncome, plateOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [count, setCount] = useState(FIRST_SHOWN);
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('money.entries')}</SectionTitle>
      <Card list>
        {lines.slice(0, count).map(({ entry, kind, date, incomeTzs, costTzs, uncountedTzs }) => (
          <ListRow
            key={entry.id}
            title={t(`money.kind.${kind}`)}
            subtitle={[
              plateOf(entry),
              format.day(date),
              format.km(entry.odometerKm),
              uncountedTzs && t('sales.purchase.before', { amount: format.money(uncountedTzs) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            right={format.money(hasIncome ? incomeTzs - costTzs : costTzs)}
            onPress={() =>
              navigation.navigate(kind === SERVICE ? 'ServiceRecord' : 'MoneyForm', {
                id: entry.id,
              })
            }
          >
            <SyncBadge recordId={entry.id} />
          </ListRow>
        ))}
      </Card>
      {lines.length > count && (
        <Button
          variant="quiet"
          label={t('common.loadMore')}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </>
  );
}
