import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { reservationCode } from '../../../domain/parking/code.js';
import { useZodForm } from '../../../hooks/useZodForm';
import { useFindByCode } from '../../../hooks/yard/useParking';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const schema = z.object({ code: reservationCode });

/** The server is asked only for a code that is not among the `known` reservations. */
export function CodeFinder({ known, onFound }) {
  const { t } = useTranslation();
  const find = useFindByCode();
  const form = useZodForm({
    schema,
    defaults: { code: '' },
    guard: false,
    async onSubmit(values, { reset }) {
      onFound(known.find(({ code }) => code === values.code) ?? (await find(values)));
      reset();
    },
  });
  return (
    <Card>
      <Form form={form}>
        <TextField
          submitOnEnter
          name="code"
          label={t('parking.code')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Form>
      <SubmitButton form={form} icon="search" label={t('parking.yard.findCode')} />
    </Card>
  );
}
