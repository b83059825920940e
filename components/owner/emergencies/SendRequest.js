import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { detailsForm } from '../../../domain/emergencies/emergency.js';
import { useZodForm } from '../../../hooks/useZodForm';
import { errorText } from '../../../utils/i18n';
import { LocationNotice } from '../../places/LocationNotice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { LandmarkField } from './LandmarkField';

/** Sends as soon as the phone has a position. Until then, or without one, it takes a landmark. */
export function SendRequest({ reading, send, online }) {
  const { t } = useTranslation();
  const isLocated = reading.isSuccess;
  const schema = detailsForm(isLocated);
  const [wasTried, setWasTried] = useState(false);
  const form = useZodForm({
    schema,
    defaults: { landmark: '', place: null },
    onSubmit(details) {
      setWasTried(true);
      return send(details);
    },
  });

  const submit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (isLocated) submit();
  }, [isLocated]);

  const sendAgain = useEffectEvent(() => wasTried && form.submit());
  useEffect(() => {
    if (online) sendAgain();
  }, [online]);

  if (wasTried && !online) return <Text>{t('emergencies.sendsWhenOnline')}</Text>;

  return (
    <Card>
      {!isLocated && (
        <>
          <LocationNotice
            problem={reading.error}
            title={reading.error ? errorText(reading.error) : t('emergencies.locating')}
            message={t('emergencies.needLandmark')}
          />
          <Form form={form}>
            <LandmarkField asksForPlace />
          </Form>
        </>
      )}
      <SubmitButton
        form={form}
        label={form.busy ? t('emergencies.sending') : t('emergencies.send')}
      />
      {reading.isError && (
        <Button
          variant="link"
          label={t('emergencies.useLocation')}
          onPress={() => reading.mutate()}
        />
      )}
    </Card>
  );
}
