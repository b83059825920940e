import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { timelineOf } from '../../../domain/history/timeline.js';
import { inEntryOrder, linesOf, SERVICE } from '../../../domain/money/ledger.js';
import { filesOf } from '../../../domain/records/papers.js';
import { paperIcon, usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { FileThumbnails } from '../../ui/FileThumbnails';
import { ListRow } from '../../ui/ListRow';
import { QueryList } from '../../ui/QueryList';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RecordFacts } from '../history/RecordFacts';

function Service({ item, record }) {
  const { t } = useTranslation();
  const receipts = record.receipts.filter(({ serviceRecordId }) => serviceRecordId === item.id);
  return (
    <>
      <RecordFacts record={item} vehicle={record.vehicle} />
      <FileThumbnails files={receipts} title={t('history.field.receipts')} />
    </>
  );
}

function Paper({ item, record }) {
  const { name, validity } = usePaperWords();
  const facts = [validity(item), item.number, item.issuer, item.note].filter(Boolean);
  return (
    <Card>
      <ListRow icon={paperIcon(item)} title={name(item)} subtitle={facts.join(' · ')} />
      <FileThumbnails files={filesOf(record, item)} title={name(item)} />
    </Card>
  );
}

function Sum({ item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t(`money.kind.${item.kind}`);
  const facts = [format.date(item.date), item.note].filter(Boolean);
  return (
    <Card>
      <ListRow title={title} subtitle={facts.join(' · ')} right={format.money(item.amountTzs)} />
      <FileThumbnails files={item.fileUrl ? [item] : []} title={title} />
    </Card>
  );
}

const sumsOf = (record) =>
  linesOf(record)
    .filter(({ kind }) => kind !== SERVICE)
    .map(({ entry, kind }) => ({ ...entry, kind }))
    .sort((a, b) => inEntryOrder(b, a));

const PARTS = {
  history: { label: 'vehicles.tabs.history', Item: Service, itemsOf: (one) => timelineOf([one]) },
  papers: { label: 'vehicles.tabs.documents', Item: Paper, itemsOf: (one) => one.documents },
  money: { label: 'money.title', Item: Sum, itemsOf: sumsOf },
};

/** A sold vehicle's record, to read only. `children` stand above it. */
export function PastRecord({ record, footer, children }) {
  const { t } = useTranslation();
  const [part, setPart] = useState('history');
  const { Item, itemsOf } = PARTS[part];
  const options = Object.entries(PARTS).map(([value, { label }]) => ({ value, label: t(label) }));
  return (
    <QueryList
      items={itemsOf(record)}
      header={
        <>
          {children}
          <SegmentedControl options={options} value={part} onChange={setPart} />
        </>
      }
      footer={footer}
      empty={{ icon: 'file-tray-outline', title: t('sales.nothingKept') }}
      renderItem={(item) => <Item item={item} record={record} />}
    />
  );
}
