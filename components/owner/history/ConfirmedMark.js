import { useTranslation } from 'react-i18next';
import { attestedWords } from '../../../domain/history/attestedWords.js';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

const TONES = { confirmed: 'good', changed: 'warning', otherVehicle: 'neutral' };

/** What a garage vouches for. `lines` cuts its side of the story short, for a list. */
export function ConfirmedMark({ record, vehicle, lines }) {
  const { t, i18n } = useTranslation();
  const words = attestedWords(record, vehicle, { t, language: i18n.language });
  if (!words) return null;
  return (
    <>
      <Pill tone={TONES[words.standing]} label={words.mark} />
      {words.detail ? (
        <Text variant="caption" numberOfLines={lines}>
          {words.detail}
        </Text>
      ) : null}
    </>
  );
}
