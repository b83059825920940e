import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reservableStay } from '../../../domain/parking/window.js';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import { Chip } from '../../ui/Chip';
import { Form } from '../../ui/Form';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { StayFields } from './StayFields';

/** Shows and changes the `{ start, hours }` that a search is for. */
export function StayPicker({ stay, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [visible, setVisible] = useState(false);
  const form = useZodForm({
    schema: reservableStay(useNow()),
    defaults: stay,
    onSubmit(chosen) {
      onChange(chosen);
      setVisible(false);
    },
  });

  function open() {
    form.reset(stay);
    setVisible(true);
  }

  const hours = t('parking.hours', { count: stay.hours });
  const label = [format.dateTime(stay.start), hours, t('places.change')].join(' · ');
  return (
    <Row>
      <Chip icon="time-outline" label={label} onPress={open} />
      <Sheet
        visible={visible}
        form={form}
        onClose={() => setVisible(false)}
        title={t('parking.when')}
        footer={<SubmitButton form={form} label={t('parking.showYards')} />}
      >
        <Form form={form}>
          <StayFields form={form} />
        </Form>
      </Sheet>
    </Row>
  );
}
