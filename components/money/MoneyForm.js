import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../context/dialogs';
import { readDate } from '../../domain/dates.js';
import { turnsOf } from '../../domain/drivers/assignments.js';
import { earns, turnOfEntry } from '../../domain/money/handIns.js';
import { HAND_IN } from '../../domain/money/ledger.js';
import { may } from '../../domain/records/access.js';
import { EXPENSE_KINDS } from '../../domain/records/resources/money.js';
import { useMoneyForm } from '../../hooks/money/useMoneyForm';
import { useFormat } from '../../hooks/useFormat';
import { useKeptState } from '../../hooks/useKeptForm';
import { DeleteEntryButton } from '../driving/DeleteEntryButton';
import { Byline } from '../owner/managers/Byline';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { ChoiceField } from '../ui/ChoiceField';
import { DateField } from '../ui/DateField';
import { FieldFrame } from '../ui/FieldFrame';
import { FileField } from '../ui/FileField';
import { Form } from '../ui/Form';
import { MoneyField } from '../ui/MoneyField';
import { Notice } from '../ui/Notice';
import { Plate } from '../ui/Plate';
import { Screen } from '../ui/Screen';
import { SubmitButton } from '../ui/SubmitButton';
import { SwitchField } from '../ui/SwitchField';
import { TextField } from '../ui/TextField';
import { FuelFields } from './FuelFields';

const RECENT_DRIVERS = 4;

/** Asked only of a vehicle that has had several drivers, since a former one may still be paying. */
function WhoseHandIn({ form, record, entry }) {
  const { t } = useTranslation();
  const [date, assignmentId] = useWatch({ control: form.control, name: ['date', 'assignmentId'] });
  const turns = turnsOf(record);
  if (turns.length < 2) return null;
  const chosen = turnOfEntry(record)({ ...entry, date: readDate(date ?? '').value, assignmentId });
  const offered = turns.filter(
    (turn, index) => index >= turns.length - RECENT_DRIVERS || turn.id === chosen?.id,
  );
  return (
    <FieldFrame label={t('money.form.from')}>
      <ChipGroup
        label={t('money.form.from')}
        options={offered.reverse().map(({ id, name }) => ({ value: id, label: name }))}
        value={chosen?.id}
        onChange={(id) => form.setValue('assignmentId', id, { shouldDirty: true })}
      />
    </FieldFrame>
  );
}

/** `entry` is the expense or hand-in to change, of `resource`; a new one begins with the values of `start`. */
export function MoneyForm({ record, resource, entry, start }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { form, today, lastReading } = useMoneyForm({
    record,
    entry,
    start,
    onSaved({ kind, amountTzs }) {
      const saved = { name: t(`money.kind.${kind}`), amount: format.money(amountTzs) };
      toast(t('money.form.saved', saved), { tone: 'good' });
      navigation.goBack();
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [showsMore, setShowsMore] = useKeptState(Boolean(entry || start.documentId));
  const keeps = may(record.access, 'keep');
  const isLocked = Boolean(entry) && !may(record.access, 'update', resource, entry);
  const offersHandIn = !entry && !start.documentId && (earns(record) || start.kind === HAND_IN);
  const kinds = offersHandIn ? [HAND_IN, ...EXPENSE_KINDS] : EXPENSE_KINDS;

  return (
    <Screen
      title={kind ? t(`money.kind.${kind}`) : t('money.form.new')}
      right={<Plate plate={record.vehicle.plate} />}
      footer={!isLocked && <SubmitButton form={form} />}
    >
      {isLocked && <Notice icon="lock-closed-outline" message={t('money.form.locked')} />}
      <Form form={form}>
        <MoneyField
          name="amountTzs"
          label={t('sync.field.amountTzs')}
          autoFocus={!entry}
          submitOnEnter
        />
        {resource !== 'hand-ins' && (
          <ChoiceField
            name="kind"
            label={t('money.form.kind')}
            options={kinds.map((value) => ({ value, label: t(`money.kind.${value}`) }))}
          />
        )}
        {kind === 'fuel' && <FuelFields {...{ form, record, lastReading, showsMore }} />}
        {kind === HAND_IN && keeps && <WhoseHandIn form={form} record={record} entry={entry} />}
        {resource === 'hand-ins' && keeps && (
          <SwitchField name="received" label={t('money.form.received')} />
        )}
        {showsMore ? (
          <>
            <DateField name="date" label={t('history.field.date')} max={today} />
            <FileField name="receipt" label={t('money.form.receipt')} />
            <TextField name="note" label={t('sync.field.note')} />
          </>
        ) : (
          <Button
            variant="link"
            label={kind === 'fuel' ? t('money.form.moreFuel') : t('money.form.more')}
            onPress={() => setShowsMore(true)}
          />
        )}
      </Form>
      {entry && <Byline entry={entry} />}
      {entry && (
        <DeleteEntryButton {...{ record, resource, entry }} message={t('money.form.deleteHelp')} />
      )}
    </Screen>
  );
}
