import { useTranslation } from 'react-i18next';
import { ClaimView } from '../../components/owner/claims/ClaimView';
import { useLinkClaim } from '../../hooks/owner/useClaims';

/** Where "Keep this in my vehicle's record" on a job's page leads. */
export default function KeepJobScreen({ route }) {
  const { t } = useTranslation();
  return <ClaimView {...useLinkClaim(route.params?.token)} gone={t('claims.linkGone')} />;
}
