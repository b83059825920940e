import { useTranslation } from 'react-i18next';
import { isPersonal } from '../../../domain/records/paperPresets.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** What a driver gets of this very vehicle and what stays private, with its papers by name. */
export function WhatIsShared({ standing: { documents } }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const namesOf = (papers) => [...new Set(papers.map(words.shortName))];
  const shared = namesOf(documents.filter((paper) => !isPersonal(paper)));
  const kept = namesOf(documents.filter(isPersonal));
  return (
    <Card list>
      <ListRow
        icon="id-card-outline"
        tone="good"
        title={t('sharing.papers')}
        subtitle={shared.join(', ') || t('papers.none')}
      />
      <ListRow
        icon="notifications-outline"
        tone="good"
        title={t('sharing.reminders')}
        subtitle={t('sharing.remindersHelp')}
      />
      <ListRow
        icon="lock-closed-outline"
        tone="neutral"
        title={t('sharing.private')}
        subtitle={[t('sharing.privateHelp'), kept.join(', ')].filter(Boolean).join(': ')}
      />
    </Card>
  );
}
