import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

export function JobBill({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>{t('workshop.finish.description')}</SectionTitle>
      <Card>
        {job.description ? <Text variant="paragraph">{job.description}</Text> : null}
        <DetailRow label={t('workshop.finish.odometer')} value={format.km(job.odometerKm)} />
        <Divider dashed />
        <DetailRow total label={t('workshop.finish.cost')} value={format.money(job.costTzs)} />
      </Card>
    </>
  );
}
