import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { inEntryOrder } from '../../domain/money/handIns.js';
import { termsOf } from '../../domain/money/hesabu.js';
import { daysText, rateText } from '../../domain/money/statement.js';
import { may } from '../../domain/records/access.js';
import { useFormat } from '../../hooks/useFormat';
import { SyncBadge } from '../owner/sync/SyncBadge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

/** A driver's rates and excused days, newest first. */
export function Terms({ record, turn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { rates, excusedDays } = termsOf(record, turn);
  const terms = [...rates, ...excusedDays].sort((a, b) => inEntryOrder(b, a));
  if (terms.length === 0) return null;

  function rowOf(entry) {
    const [resource, title, subtitle] = entry.per
      ? ['rates', rateText(entry, t), t('hesabu.from', { date: format.date(entry.date) })]
      : [
          'excused-days',
          [t('hesabu.excused'), entry.note].filter(Boolean).join(': '),
          daysText(entry, format.language),
        ];
    const open = () => navigation.navigate('Terms', { resource, id: entry.id });
    return (
      <ListRow
        key={entry.id}
        title={title}
        subtitle={subtitle}
        onPress={may(record.access, 'keep') ? open : undefined}
      >
        <SyncBadge recordId={entry.id} />
      </ListRow>
    );
  }

  return (
    <>
      <SectionTitle>{t('hesabu.terms')}</SectionTitle>
      <Card list>{terms.map(rowOf)}</Card>
    </>
  );
}
