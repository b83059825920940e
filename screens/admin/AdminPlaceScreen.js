import { useTranslation } from 'react-i18next';
import { Form } from '../../components/ui/Form';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { TextField } from '../../components/ui/TextField';
import { toast } from '../../context/dialogs';
import { placeFields, typedPosition } from '../../domain/desk.js';
import { useDeskAct } from '../../hooks/admin/useDesk';
import { useZodForm } from '../../hooks/useZodForm';

const schema = placeFields.pick({ name: true, district: true }).extend({ position: typedPosition });

export default function AdminPlaceScreen({ navigation }) {
  const { t } = useTranslation();
  const act = useDeskAct();
  const form = useZodForm({
    schema,
    defaults: { name: '', district: '', position: '' },
    async onSubmit({ position, ...place }) {
      await act('places', { ...place, ...position });
      toast(place.name, { title: t('desk.acts.placeAdded') });
      navigation.goBack();
    },
  });
  return (
    <Screen title={t('desk.place.title')} footer={<SubmitButton form={form} />}>
      <Form form={form}>
        <TextField name="name" label={t('desk.place.name')} />
        <TextField name="district" label={t('desk.place.district')} />
        <TextField
          name="position"
          label={t('desk.place.position')}
          hint={t('desk.place.positionHint')}
        />
      </Form>
    </Screen>
  );
}
