import { useTranslation } from 'react-i18next';
import { HAND_IN } from '../../../domain/money/ledger.js';
import { useFormat } from '../../../hooks/useFormat';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function ImportedMoney({ row, withPlate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, amountTzs, litres, fuelUnit, note } = row;
  const facts = [
    withPlate && format.plate(row.plate),
    format.date(row.date),
    litres && t(`imports.money.${fuelUnit}`, { litres }),
    format.km(row.odometerKm ?? null),
  ];
  return (
    <>
      <Row between wrap>
        <Text variant="strong">{t(`money.kind.${kind}`)}</Text>
        <Text variant="strong">{format.money(kind === HAND_IN ? amountTzs : -amountTzs)}</Text>
      </Row>
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      {note ? <Text numberOfLines={2}>{note}</Text> : null}
    </>
  );
}
