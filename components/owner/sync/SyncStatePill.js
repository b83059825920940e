import { useTranslation } from 'react-i18next';
import { Pill } from '../../ui/Pill';

const LOOKS = {
  pending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  waiting: { tone: 'warning', icon: 'time-outline' },
  lost: { tone: 'warning', icon: 'warning' },
  away: { tone: 'warning', icon: 'cloud-download-outline' },
  refused: { tone: 'bad', icon: 'alert-circle' },
};

export function SyncStatePill({ state, style }) {
  const { t } = useTranslation();
  return <Pill label={t(`sync.state.${state}`)} style={style} {...LOOKS[state]} />;
}
