import { useTranslation } from 'react-i18next';
import { factsUnlike } from '../../domain/history/attestedWords.js';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';

/** A garage's correction, with what stood `before` it became `after`. */
export function CorrectionNote({ at, reason, before, after }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = factsUnlike(before, after, format.language);
  const lines = [
    t('attestations.corrected', { date: format.date(at) }),
    facts && t('attestations.before', { facts }),
    reason && t('attestations.reason', { reason }),
  ];
  return <Notice tone="neutral" message={lines.filter(Boolean).join('\n')} />;
}
