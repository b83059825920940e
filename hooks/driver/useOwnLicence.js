import { useTranslation } from 'react-i18next';
import { licenceAsPaper, ownTurn } from '../../domain/drivers/assignments.js';
import { paperSeries } from '../../domain/records/papers.js';
import { OWN_LICENCE } from '../../store/accountKeys.js';
import { useAccountValue } from '../useAccountValue';
import { useToday } from '../useToday';

/** A verified driver's `{ fileUrl, expiryDate, classes }`, kept on the device by OwnLicenceKeeper. */
export const useOwnLicence = () => useAccountValue(OWN_LICENCE);

const KIND = { id: OWN_LICENCE, type: 'licence', preset: 'driving_licence' };

/**
 * The user's licence as the `extraPapers` of a vehicle: the one that its owner keeps for them or the
 * verified one, whichever lasts longer. It never asks the server.
 */
export function useOwnLicencePapers(standing) {
  const { t } = useTranslation();
  const today = useToday();
  const [verified] = useOwnLicence();
  if (!standing) return [];
  const turn = ownTurn(standing, today);
  const holdsOne = standing.documents.some(({ preset }) => preset === KIND.preset);
  const number = verified && t('drivers.classes', { classes: verified.classes });
  const [best] = [
    verified && !holdsOne && { ...KIND, ...verified, number },
    (turn?.fileUrl || turn?.licenceExpiryDate) && { ...licenceAsPaper(turn), vehicleId: null },
  ]
    .filter(Boolean)
    .sort((a, b) => (b.expiryDate ?? '').localeCompare(a.expiryDate ?? ''));
  if (!best) return [];
  const paper = { ...best, title: t('sharing.myLicence') };
  return [{ series: paperSeries([paper], { today })[0], files: paper.fileUrl ? [paper] : [] }];
}
