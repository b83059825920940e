import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useJobWords } from './jobWords';

/** The customer, their notes, and as much of the vehicle as a garage may see. */
export function JobFacts({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicle, customer } = useJobWords(job);
  const facts = [
    [t('workshop.vehicle'), [vehicle, job.year].filter(Boolean).join(' ')],
    [t('vehicles.fuel'), job.fuel && t(`fuel.${job.fuel}`)],
    [t('workshop.lastOdometer'), format.km(job.lastOdometerKm)],
    [t('workshop.customer'), customer],
    [t('workshop.phone'), format.phone(job.owner.phone)],
  ].filter(([, value]) => value);
  return (
    <>
      <SectionTitle>{t('workshop.facts')}</SectionTitle>
      <Card>
        {job.notes ? (
          <>
            <Text variant="paragraph">{job.notes}</Text>
            <Divider dashed />
          </>
        ) : null}
        {facts.map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
        <CallButton phone={job.owner.phone} />
      </Card>
    </>
  );
}
