import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { DateField } from '../../components/ui/DateField';
import { Form } from '../../components/ui/Form';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { LANGUAGE_CHOICES } from '../../constants/languages';
import { toast } from '../../context/dialogs';
import { readDate } from '../../domain/dates.js';
import { date } from '../../domain/fields.js';
import { monthOf } from '../../domain/money/ledger.js';
import { statementOf } from '../../domain/money/statement.js';
import { invalid } from '../../domain/refusal.js';
import { useTextsIn } from '../../hooks/money/useTextsIn';
import { useTurn } from '../../hooks/money/useTurn';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { shareText } from '../../utils/shareText';

const schema = z.object({ from: date, to: date });

export default function StatementScreen({ route }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { record, turn, query } = useTurn(route.params.id);
  const [language, setLanguage] = useState(i18n.language);
  const texts = useTextsIn(language);

  function textOf({ from, to }) {
    if (!from || !to || to < from) return { problem: 'until_before_since' };
    if (to > today) return { problem: 'date_in_future' };
    const text = statementOf(record, turn, { from, to }, texts);
    return text ? { text } : { problem: 'before_first_rate' };
  }

  async function onSubmit(period) {
    const { text, problem } = textOf(period);
    if (problem) throw invalid({ to: problem });
    if ((await shareText(text)) === 'copied') toast(t('hesabu.statement.copied'));
  }

  const defaults = { from: `${monthOf(today)}-01`, to: today };
  const form = useZodForm({ schema, defaults, onSubmit, guard: false });
  const typed = useWatch({ control: form.control, name: ['from', 'to'] });
  if (!turn) return <RecordNotHere title={t('driving.gone')} />;

  const [from, to] = typed.map((one) => readDate(one ?? '').value);
  const { text } = textOf({ from, to });
  return (
    <Screen
      title={t('hesabu.statement.title')}
      subtitle={turn.name}
      footer={
        query.data && (
          <SubmitButton form={form} icon="share-outline" label={t('hesabu.statement.share')} />
        )
      }
    >
      <QueryState query={query}>
        <Form form={form}>
          <DateField name="from" label={t('hesabu.form.from')} max={today} />
          <DateField name="to" label={t('hesabu.statement.to')} max={today} />
        </Form>
        <ChipGroup
          label={t('hesabu.statement.language')}
          options={LANGUAGE_CHOICES}
          value={language}
          onChange={setLanguage}
        />
        {text && (
          <Card>
            <Text selectable>{text}</Text>
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
