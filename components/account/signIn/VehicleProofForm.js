import { useTranslation } from 'react-i18next';
import { proofAnswers } from '../../../domain/account.js';
import { useZodForm } from '../../../hooks/useZodForm';
import { inTime } from '../../../utils/inTime.js';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { PlateField } from '../../ui/PlateField';
import { Row } from '../../ui/Row';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

export function VehicleProofForm({ prove }) {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: proofAnswers,
    defaults: { displayName: '', plate: '', model: '', year: '' },
    guard: false,
    onSubmit: (answers) => inTime(prove({ answers })),
  });
  return (
    <Card>
      <Form form={form}>
        <TextField name="displayName" label={t('account.proof.name')} autoCapitalize="words" />
        <PlateField name="plate" label={t('account.proof.plate')} />
        <Row align="flex-start">
          <TextField grow name="model" label={t('vehicles.model')} autoCorrect={false} />
          <TextField grow name="year" label={t('vehicles.year')} keypad="number" submitOnEnter />
        </Row>
        <SubmitButton form={form} label={t('common.continue')} />
      </Form>
    </Card>
  );
}
