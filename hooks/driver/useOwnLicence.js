import { useTranslation } from 'react-i18next';
import { paperSeries } from '../../domain/records/papers.js';
import { OWN_LICENCE } from '../../store/accountKeys.js';
import { useAccountValue } from '../useAccountValue';
import { useToday } from '../useToday';

/** A verified driver's `{ fileUrl, expiryDate, classes }`, kept on the device by OwnLicenceKeeper. */
export const useOwnLicence = () => useAccountValue(OWN_LICENCE);

const KIND = { id: OWN_LICENCE, type: 'licence', preset: 'driving_licence' };

/** That licence as the `extraPapers` of a vehicle that holds none. It never asks the server. */
export function useOwnLicencePapers(standing) {
  const { t } = useTranslation();
  const today = useToday();
  const [licence] = useOwnLicence();
  if (!licence || standing?.documents.some(({ preset }) => preset === KIND.preset)) return [];
  const number = t('drivers.classes', { classes: licence.classes });
  const paper = { ...KIND, ...licence, number, title: t('sharing.myLicence') };
  return [{ series: paperSeries([paper], { today })[0], files: [paper] }];
}
