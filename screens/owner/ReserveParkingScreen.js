import { useTranslation } from 'react-i18next';
import { VehicleField } from '../../components/jobs/VehicleField';
import { StayFields, useTypedWindow } from '../../components/owner/parking/StayFields';
import { YardCard } from '../../components/owner/parking/YardCard';
import { Form } from '../../components/ui/Form';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { id } from '../../domain/fields.js';
import { reservableStay, stayFrom, windowOf, windowProblem } from '../../domain/parking/window.js';
import { useReserve, useYard } from '../../hooks/owner/useParking';
import { useNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';

export default function ReserveParkingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { yardId, ...asked } = route.params;
  const now = useNow();
  const reserve = useReserve();
  const form = useZodForm({
    schema: reservableStay(now, { vehicleId: id }),
    defaults: { vehicleId: null, ...stayFrom(asked, now) },
    async onSubmit({ vehicleId, ...stay }) {
      // With no rate on screen, the owner has agreed to pay nothing, and the refusal brings the rate.
      const hourlyRateTzs = (showsOffer && query.data?.hourlyRateTzs) || 0;
      const made = await reserve({ yardId, vehicleId, hourlyRateTzs, ...windowOf(stay) });
      navigation.replace('Reservation', { id: made.id });
    },
  });
  const typed = useTypedWindow(form);
  const window = typed && !windowProblem(typed, now) ? typed : null;
  const query = useYard(yardId, window);
  const showsOffer = Boolean(window) && !query.isPlaceholderData;

  return (
    <Screen
      title={t('parking.reserveTitle')}
      footer={<SubmitButton form={form} label={t('parking.reserve')} />}
    >
      <Form form={form}>
        <VehicleField form={form} label={t('parking.vehicle')} />
        <StayFields form={form} />
      </Form>
      <QueryState query={query}>
        {(yard) => <YardCard yard={yard} showsOffer={showsOffer} />}
      </QueryState>
      <Text variant="caption">{t('parking.payAtYard')}</Text>
    </Screen>
  );
}
