import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { invalid } from '../../../domain/refusal.js';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { useZodForm } from '../../../hooks/useZodForm';
import { withFile } from '../../../store/withFile';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';

/** A new entry of a driver's with a photo. `fields` are the schemas of the rest, drawn by the children. */
export function ReportForm({ vehicle, resource, title, fields, defaults, needsPhoto, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useRecordEdits();
  const form = useZodForm({
    schema: z.object({ ...fields, photo: z.any() }),
    defaults: { ...defaults, photo: null },
    async onSubmit({ photo, ...values }) {
      if (needsPhoto && !photo) throw invalid({ photo: 'file_required' });
      const edit = { resource, action: 'create', fields: { ...values, vehicleId: vehicle.id } };
      await save([await withFile(edit, photo)]);
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={title}
      right={<Plate plate={vehicle.plate} />}
      footer={<SubmitButton form={form} label={t('driving.send')} />}
    >
      <Form form={form}>
        <FileField name="photo" label={t('driving.photo')} pdf={Boolean(needsPhoto)} />
        {children}
      </Form>
    </Screen>
  );
}
