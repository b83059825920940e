// One wording of what a garage attested, for screens, the PDF and the spreadsheet.
import { formatKm } from '../distance.js';
import { formatDate } from '../formatDate.js';
import { formatPlate } from '../plate.js';
import { standingOf } from './attestation.js';

/** The date, reading and work of `facts`, as far as `other` has them otherwise. */
export const factsUnlike = (facts, other, language) =>
  [
    facts.date !== other.date && formatDate(facts.date, language),
    facts.odometerKm !== other.odometerKm &&
      facts.odometerKm !== null &&
      formatKm(facts.odometerKm),
    facts.description !== other.description && `“${facts.description}”`,
  ]
    .filter(Boolean)
    .join(' · ');

function garageSays(record, standing, { t, language }) {
  const { attestation } = record;
  const garage = attestation.garageName ?? t('attestations.someGarage');
  if (standing === 'otherVehicle') {
    const vehicle = [formatPlate(attestation.plate), attestation.make].filter(Boolean).join(' ');
    return t('attestations.forVehicle', { garage, vehicle });
  }
  // A kind of work that the owner ticked is no more the garage's than words that they added.
  const addsWork = record.kinds.some((kind) => !attestation.kinds.includes(kind));
  const facts = factsUnlike(
    attestation,
    { ...record, ...(addsWork && { description: '' }) },
    language,
  );
  if (facts) return t('attestations.recorded', { garage, facts });
  return standing === 'changed' ? t('attestations.recordedBy', { garage }) : null;
}

/** `{ standing, mark, detail }`, or null. `detail` is the garage's side of whatever differs, if any. */
export function attestedWords(record, vehicle, { t, language }) {
  const standing = standingOf(record, vehicle);
  if (!standing) return null;
  const mark = t(`attestations.mark.${standing}`);
  return { standing, mark, detail: garageSays(record, standing, { t, language }) };
}
