import { useTranslation } from 'react-i18next';
import { isOnePerVehicle, neverExpires } from '../../domain/records/paperPresets.js';
import { stateOfPaper } from '../../domain/records/papers.js';
import { useFormat } from '../useFormat';
import { useToday } from '../useToday';

const TYPE_ICONS = {
  insurance: 'shield-checkmark-outline',
  inspection: 'checkmark-done-outline',
  registration: 'card-outline',
  licence: 'id-card-outline',
  other: 'document-text-outline',
};
export const STATE_TONES = {
  current: 'good',
  expiring: 'warning',
  upcoming: 'warning',
  gap: 'warning',
  undated: 'warning',
  expired: 'bad',
};

export const paperIcon = ({ type, preset }) =>
  preset === 'fire_extinguisher' ? 'flame-outline' : TYPE_ICONS[type];

/** How papers and their states are worded, the same on every screen. */
export function usePaperWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const name = ({ title, preset, type }) =>
    title || t(preset ? `preset.${preset}` : `documentType.${type}`);
  const shortName = (paper) => name(isOnePerVehicle(paper) ? { type: paper.type } : paper);

  function validity({ type, issueDate, expiryDate }) {
    if (issueDate > today) return t('papers.startsOn', { date: format.date(issueDate) });
    if (!expiryDate)
      return neverExpires({ type }) ? t('papers.noExpiry') : t('papers.noExpiryDate');
    const date = format.date(expiryDate);
    return expiryDate < today ? t('papers.expiredOn', { date }) : t('papers.expiresOn', { date });
  }

  function stateLabel(state, daysLeft) {
    if (state !== 'expiring') return t(`papers.state.${state}`);
    return daysLeft === 0 ? t('papers.lastDay') : t('papers.days', { count: daysLeft });
  }

  function pill(series, paper = series.shown) {
    const state = stateOfPaper(series, paper);
    return { label: stateLabel(state, series.daysLeft), tone: STATE_TONES[state] ?? 'neutral' };
  }

  function alert({ concern, daysLeft, shown }) {
    const key = concern === 'expiring' && daysLeft === 0 ? 'lastDay' : concern;
    const label = t(`papers.glance.${key}`, { name: shortName(shown), count: daysLeft ?? 0 });
    return { label, tone: STATE_TONES[concern] };
  }

  function gap({ from, to }) {
    const dates = { from: format.date(from), to: format.date(to) };
    return from === to ? t('papers.gapDay', dates) : t('papers.gapDates', dates);
  }

  return { name, shortName, validity, pill, alert, gap };
}
