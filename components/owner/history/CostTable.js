import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { DetailRow } from '../../ui/DetailRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

/** `rows` are `{ key, totalTzs }`, each with a bar against the largest. */
export function CostTable({ title, rows, labelOf = String, noteOf, children }) {
  const format = useFormat();
  const most = Math.max(1, ...rows.map(({ totalTzs }) => totalTzs));
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {rows.map(({ key, totalTzs }) => (
          <Column key={String(key)} gap="xs">
            <DetailRow label={labelOf(key)} value={format.money(totalTzs)} />
            <ProgressBar tone="neutral" value={totalTzs / most} label={labelOf(key)} />
            {noteOf && <Text variant="caption">{noteOf(key)}</Text>}
          </Column>
        ))}
        {children}
      </Card>
    </>
  );
}
