import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBeingRechecked, standingOf } from '../../domain/providers/profile.js';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

const TONES = { pending: 'warning', approved: 'good', rejected: 'bad', withdrawn: 'bad' };

export function StandingPill({ standing }) {
  const { t } = useTranslation();
  return <Pill tone={TONES[standing]} label={t(`providers.standing.${standing}`)} />;
}

/** Why my profile is not listed, and what to do about it. */
export function StandingNotice({ provider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = standingOf(provider);
  const isRefused = provider.verification === 'rejected';
  const applyAgain = {
    label: t('providers.applyAgain'),
    onPress: () => navigation.navigate('ProviderForm', { role: provider.role }),
  };
  return (
    <Notice
      tone={TONES[standing]}
      title={t(`providers.standingHelp.${standing}`)}
      message={isRefused ? provider.rejectReason : t('providers.willTell')}
      action={isRefused ? applyAgain : undefined}
    />
  );
}

/** How an approved profile's new name or licence stands. */
export function ChangeNotice({ provider: { pendingChange, rejectReason } }) {
  const { t } = useTranslation();
  if (pendingChange) {
    const message = t('providers.changeWaits', { name: pendingChange.businessName });
    return <Notice tone="neutral" message={message} />;
  }
  if (!rejectReason) return null;
  return <Notice tone="warning" title={t('providers.changeRejected')} message={rejectReason} />;
}

/** Above a role's jobs, while its new name or licence is checked. */
export function RecheckNotice({ provider }) {
  const { t } = useTranslation();
  if (isBeingRechecked(provider))
    return <Notice tone="warning" message={t('providers.rechecked')} />;
  return provider.pendingChange ? <ChangeNotice provider={provider} /> : null;
}
