import { usePaperWords } from '../../hooks/owner/usePaperWords';
import { useLicenceSeries } from '../../hooks/useDriving';
import { Pill } from '../ui/Pill';

export function LicencePill({ assignment }) {
  const words = usePaperWords();
  return <Pill {...words.pill(useLicenceSeries(assignment))} />;
}
