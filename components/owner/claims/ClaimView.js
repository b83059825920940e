import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../../context/dialogs';
import { plate } from '../../../domain/fields.js';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';
import { errorText } from '../../../utils/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { EmptyState } from '../../ui/EmptyState';
import { Form } from '../../ui/Form';
import { Plate } from '../../ui/Plate';
import { PlateField } from '../../ui/PlateField';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';

const schema = z.object({ plate });

function PlateQuestion({ onKeep }) {
  const { t } = useTranslation();
  const form = useZodForm({ schema, defaults: { plate: '' }, onSubmit: onKeep, guard: false });
  return (
    <Form form={form}>
      <Card>
        <PlateField name="plate" label={t('claims.plate')} hint={t('claims.plateHint')} />
      </Card>
      <SubmitButton form={form} label={t('claims.keep')} />
    </Form>
  );
}

function Work({ job: { garageName, date, work } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row between wrap>
        <Text variant="heading">{garageName}</Text>
        {work && <Plate plate={work.plate} />}
      </Row>
      {work && <Text variant="paragraph">{work.description}</Text>}
      <DetailRow label={t('claims.date')} value={format.date(date)} />
      {Number.isInteger(work?.odometerKm) && (
        <DetailRow label={t('claims.reading')} value={format.km(work.odometerKm)} />
      )}
      {work && <DetailRow total label={t('claims.cost')} value={format.money(work.costTzs)} />}
    </Card>
  );
}

/** A garage's finished job, to be kept in a vehicle's record. `gone` is said when there is none. */
export function ClaimView({ query, keep, gone, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const show = ({ recordId, vehicleId }) =>
    recordId
      ? navigation.replace('ServiceRecord', { id: recordId })
      : navigation.replace('VehicleDetail', { vehicleId });

  async function keepAndShow(values) {
    show(await keep(values));
    toast(t('claims.kept'), { tone: 'good' });
  }

  function actionsFor(job) {
    if (job.isKept) return <Button label={t('claims.open')} onPress={() => show(job)} />;
    if (!job.work) return <PlateQuestion onKeep={keepAndShow} />;
    const params = { plate: format.plate(job.work.plate) };
    return (
      <>
        <Text color="secondary">
          {job.vehicleId ? t('claims.joins', params) : t('claims.addsVehicle', params)}
        </Text>
        <Button label={t('claims.keep')} onPress={() => keepAndShow()} />
      </>
    );
  }

  const status = query.error?.status;
  return (
    <Screen title={t('claims.title')}>
      {[400, 403, 404, 409].includes(status) ? (
        <EmptyState
          icon="construct-outline"
          title={t('claims.cannot')}
          message={[400, 404].includes(status) ? gone : errorText(query.error)}
          action={{ label: t('common.home'), onPress: () => navigation.navigate('Home') }}
        />
      ) : (
        <QueryState query={query}>
          {(job) => (
            <>
              <Work job={job} />
              {actionsFor(job)}
              {!job.isKept && children}
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
