import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyForm } from '../../components/money/MoneyForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { earns } from '../../domain/money/handIns.js';
import { HAND_IN, kindOfPaperCost } from '../../domain/money/ledger.js';
import { EXPENSE_KINDS } from '../../domain/records/resources/money.js';
import { findRecord } from '../../domain/records/vehicleRecord.js';
import { useEntry } from '../../hooks/useDriving';
import { useToday } from '../../hooks/useToday';
import { useVehicleRecord } from '../../hooks/useVehicleRecords';

function startOf(record, { kind, documentId, amountTzs }, today) {
  const paper = findRecord(record, 'documents', documentId);
  if (paper) {
    const date = paper.issueDate && paper.issueDate < today ? paper.issueDate : today;
    return { kind: kindOfPaperCost(paper), documentId, date, amountTzs: Number(amountTzs) || null };
  }
  if ([HAND_IN, ...EXPENSE_KINDS].includes(kind)) return { kind };
  // Where money goes both ways, a kind that was chosen for the user could turn income into a cost.
  return { kind: kind || earns(record) ? null : 'fuel' };
}

/** Takes an entry's `id`; or a `vehicleId` with a `kind` (`any` to ask) or a paper's `documentId`. */
export default function MoneyFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const today = useToday();
  const expense = { resource: 'expenses', ...useEntry('expenses', params.id) };
  const handIn = { resource: 'hand-ins', ...useEntry('hand-ins', params.id) };
  const record = useVehicleRecord(params.vehicleId);
  const found = params.id ? [expense, handIn].find(({ entry }) => entry) : record && { record };
  // Once open, the form stays, so that a deletion on another phone cannot take what was typed.
  const [opened, setOpened] = useState(null);
  if (found && found.record !== opened?.record) setOpened(found);
  if (!opened) return <RecordNotHere title={t('money.form.gone')} />;
  return <MoneyForm {...opened} start={startOf(opened.record, params, today)} />;
}
