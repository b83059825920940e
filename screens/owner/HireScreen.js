import { useTranslation } from 'react-i18next';
import { HireAftermath, HireMoves } from '../../components/drivers/HireActions';
import { HirePapers } from '../../components/drivers/HirePapers';
import { HirePrice } from '../../components/drivers/HirePrice';
import { JobSteps } from '../../components/jobs/JobSteps';
import { isProvider, otherPartyName } from '../../components/jobs/parties';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Divider } from '../../components/ui/Divider';
import { Notice } from '../../components/ui/Notice';
import { Plate } from '../../components/ui/Plate';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { HIRE } from '../../constants/jobKinds';
import { vehicleName } from '../../domain/vehicleName.js';
import { useJob } from '../../hooks/jobs/useJobs';
import { useFormat } from '../../hooks/useFormat';

const PATH = ['requested', 'accepted', 'active', 'completed'];

function Details({ hire }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, end, pickup, payment, status, steps } = hire;
  const hasLapsed = steps.at(-1).by === 'system' && status !== 'completed';
  return (
    <>
      <JobSteps kind={HIRE} job={hire} path={PATH} />
      {hasLapsed && <Notice tone="neutral" message={t(`hires.lapsed.${status}`)} />}
      {status === 'requested' && !isProvider(hire) && <Notice message={t('hires.waiting')} />}
      <CallButton phone={(isProvider(hire) ? hire.owner : hire.provider).phone} />
      <HirePapers hire={hire} />
      <Card>
        <DetailRow label={t('hires.start')} value={format.dateTime(start)} />
        <DetailRow label={t('hires.end')} value={format.dateTime(end)} />
        {pickup ? <DetailRow label={t('hires.pickup')} value={pickup} /> : null}
        <Divider dashed />
        <HirePrice period={hire} dailyRateTzs={hire.dailyRateTzs} />
        {payment ? (
          <DetailRow label={t('payments.paidBy')} value={t(`payments.method.${payment.method}`)} />
        ) : null}
      </Card>
      <HireAftermath hire={hire} />
    </>
  );
}

/** One hire, for its owner or its driver. */
export default function HireScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(HIRE, route.params.id);
  const hire = query.data;
  return (
    <Screen
      title={hire ? otherPartyName(hire, t) : t('hires.one')}
      subtitle={hire && vehicleName(hire)}
      right={hire && <Plate plate={hire.plate} />}
      footer={hire?.moves.length > 0 && <HireMoves hire={hire} />}
    >
      <QueryState query={query}>{(loaded) => <Details hire={loaded} />}</QueryState>
    </Screen>
  );
}
