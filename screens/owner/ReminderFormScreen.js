import { useTranslation } from 'react-i18next';
import { ClosingActions } from '../../components/owner/reminders/ClosingActions';
import { ReminderCard } from '../../components/owner/reminders/ReminderCard';
import { ReminderFields } from '../../components/owner/reminders/ReminderFields';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Form } from '../../components/ui/Form';
import { Loading } from '../../components/ui/Loading';
import { Plate } from '../../components/ui/Plate';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { may } from '../../domain/records/access.js';
import { isOpen } from '../../domain/records/reminders.js';
import { useReminderForm } from '../../hooks/owner/useReminderForm';
import { useReminderTarget } from '../../hooks/owner/useReminderTarget';

const TITLES = {
  service: 'reminders.untitled.service',
  document: 'reminders.untitled.custom',
  custom: 'reminders.untitled.custom',
};

function Editor({ target, onDone }) {
  const { t } = useTranslation();
  const { form, remove } = useReminderForm(target, onDone);
  const { reminder, source, stored, vehicle } = target;
  return (
    <Screen
      title={t(source === 'custom' && !reminder ? 'reminders.newTitle' : TITLES[source])}
      right={<Plate plate={vehicle.plate} />}
      footer={<SubmitButton form={form} />}
    >
      {reminder ? (
        <ReminderCard reminder={reminder}>
          {isOpen(reminder) && <ClosingActions reminder={reminder} />}
        </ReminderCard>
      ) : null}
      <Form form={form}>
        <ReminderFields source={source} stored={stored} />
      </Form>
      {reminder?.source === 'custom' && (
        <Button variant="danger" label={t('reminders.delete')} onPress={remove} />
      )}
    </Screen>
  );
}

export default function ReminderFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const target = useReminderTarget(params);
  const { isLoading, access, reminder } = target;

  if (may(access, 'keep') && !isLoading) {
    return <Editor key={params.reminderId} target={target} onDone={() => navigation.goBack()} />;
  }
  const gone = {
    icon: 'alarm-outline',
    title: t('reminders.gone'),
    message: t('reminders.goneHelp'),
  };
  const readOnly = reminder ? <ReminderCard reminder={reminder} /> : <EmptyState {...gone} />;
  return <Screen title={t(TITLES.custom)}>{isLoading ? <Loading /> : readOnly}</Screen>;
}
