import { useTranslation } from 'react-i18next';
import { neverExpires } from '../../../../domain/records/paperPresets.js';
import {
  NEW_VEHICLE,
  valuesOfReading,
  VEHICLE_FACTS,
} from '../../../../domain/records/readPapers.js';
import { isOfKind } from '../../../../hooks/owner/useFilledByReading';
import { usePaperWords } from '../../../../hooks/owner/usePaperWords';
import { useFormat } from '../../../../hooks/useFormat';
import { isUnanswered } from '../../../../utils/ApiError.js';
import { errorText } from '../../../../utils/i18n';
import { Notice } from '../../../ui/Notice';

const PAPER_FACTS = ['expiryDate', 'issueDate', 'issuer', 'number'];

/** One line on why a paper is not read, or not yet; null when it is. */
export function whyUnread({ reading, isReading, error }, t) {
  if (isReading) return t('reading.busy');
  if (error) return isUnanswered(error) ? t('reading.offline') : errorText(error);
  if (!reading || reading.type) return null;
  return t(`reading.problem.${reading.problem ?? 'nothing_found'}`);
}

export function ReadingState({ state }) {
  const { t } = useTranslation();
  const message = whyUnread(state, t);
  if (!message) return null;
  const mayPass = state.error?.status >= 500 && !state.isReading;
  const retry = { variant: 'quiet', label: t('common.retry'), onPress: state.retry };
  return <Notice tone="neutral" message={message} action={mayPass && retry} />;
}

/** A reading that came after the user had begun. It fills only what is still empty, and only on a tap. */
export function ReadingOffer({ form, reading, typed, records }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  if (!reading?.type) return null;
  if (!isOfKind(reading, typed)) {
    const message = t('reading.otherKind', { name: words.name(reading) });
    return <Notice tone="warning" message={message} />;
  }
  const facts = valuesOfReading(reading, records);
  const lacksVehicle = !typed.vehicleId || (typed.vehicleId === NEW_VEHICLE && !typed.plate);
  const offered = [...PAPER_FACTS, ...(lacksVehicle ? VEHICLE_FACTS : [])].filter(
    (name) => facts[name] && !typed[name],
  );
  const lines = offered.map((name) => {
    const value = name.endsWith('Date') ? format.date(facts[name]) : facts[name];
    return `${t(PAPER_FACTS.includes(name) ? `papers.${name}` : `vehicles.${name}`)}: ${value}`;
  });
  const differs = facts.expiryDate && typed.expiryDate && facts.expiryDate !== typed.expiryDate;

  function fill() {
    const set = (name, value) => form.setValue(name, value, { shouldDirty: true });
    offered.forEach((name) => set(name, facts[name]));
    if (offered.includes('plate')) set('vehicleId', facts.vehicleId);
  }

  return (
    <>
      {differs && !neverExpires(typed) && (
        <Notice
          tone="warning"
          message={t('reading.saysExpiry', { date: format.date(facts.expiryDate) })}
        />
      )}
      {offered.length > 0 && (
        <Notice
          title={t('reading.fromPaper')}
          message={lines.join('\n')}
          action={{ label: t('reading.fill'), onPress: fill }}
        />
      )}
    </>
  );
}
