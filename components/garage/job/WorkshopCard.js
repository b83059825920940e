import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WORKSHOP_JOB } from '../../../hooks/garage/useWorkshop';
import { useFormat } from '../../../hooks/useFormat';
import { QUOTE_TONES } from '../../bookings/QuoteCard';
import { JobCard } from '../../jobs/JobCard';
import { Divider } from '../../ui/Divider';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { JobMoves, usualMoves } from './JobMoves';
import { useJobWords } from './jobWords';

const NOTES_PREVIEW = 120;

const preview = (text) =>
  text?.length > NOTES_PREVIEW ? `${text.slice(0, NOTES_PREVIEW).trimEnd()}…` : text;

/** What someone running down the list must not miss. */
function Flags({ job, showsMechanic }) {
  const { t } = useTranslation();
  const quote = job.quotes.at(-1)?.status;
  const flags = [
    job.cancelAskedAt && { tone: 'bad', label: t('workshop.cancelAsked') },
    QUOTE_TONES[quote] && { tone: QUOTE_TONES[quote], label: t(`workshop.quote.flag.${quote}`) },
    showsMechanic &&
      job.mechanic && { tone: 'neutral', icon: 'build-outline', label: job.mechanic.displayName },
  ].filter(Boolean);
  if (flags.length === 0) return null;
  return (
    <Row wrap>
      {flags.map((flag) => (
        <Pill key={flag.label} {...flag} />
      ))}
    </Row>
  );
}

/** A booking in the garage's lists or, `forMechanic`, in a mechanic's. */
export function WorkshopCard({ job, forMechanic }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { service, slot, vehicle, customer } = useJobWords(job);
  const party = forMechanic ? job.provider.businessName : customer;
  const detail = job.endedAt ? format.money(job.costTzs) || job.reason : job.notes;
  return (
    <JobCard
      kind={WORKSHOP_JOB}
      job={job}
      title={service}
      lines={[slot, [vehicle, party].filter(Boolean).join(' · '), preview(detail)]}
      onPress={() => navigation.navigate(forMechanic ? 'MechanicJob' : 'GarageJob', { id: job.id })}
    >
      {job.endedAt ? null : <Flags job={job} showsMechanic={!forMechanic} />}
      {usualMoves(job).length > 0 ? <Divider dashed /> : null}
      <JobMoves job={job} />
    </JobCard>
  );
}
