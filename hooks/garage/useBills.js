import { useTranslation } from 'react-i18next';
import { BOOKING } from '../../constants/jobKinds';
import { requireConnection } from '../../store/connection';
import { downloadFile } from '../../store/fileTransfers';
import { api } from '../../utils/api';
import { byEditing } from '../../utils/corrections.js';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerList } from '../useServerQuery';

const invalidates = [BOOKING.path, '/garages', '/payments', '/debts'];

/** `firstPage.owedTzs` is the sum of all. */
export const useDebts = (params) => useServerList('/debts', { params, refreshOn: [BOOKING.event] });

/** Gives `record({ bookingId, amountTzs, method })`. */
export const useRecordPart = () =>
  useServerCreate('/payments', { invalidates, correct: () => byEditing(), mayBeAnother: true })
    .mutateAsync;

const usePatch = (path) =>
  useServerMutation((body) => ({ method: 'patch', path, body }), { invalidates }).mutateAsync;

export const useCorrectPart = (id) => usePatch(`/payments/${id}`);
export const useCorrectBill = (id) => usePatch(`/bookings/${id}/bill`);

/** A job's bill in a language, which need not be the app's. */
export const billFilesOf = ({ billUrl }, language) => ({
  async text() {
    requireConnection();
    return (await api.get(`${billUrl}/bill.txt`, { params: { language } })).data;
  },
  offerPdf: (name) =>
    downloadFile(`${billUrl}/bill.pdf`, { name: `${name}.pdf`, params: { language } }),
});

export function useExportBills() {
  const { t, i18n } = useTranslation();
  return ({ from, to }) =>
    downloadFile('/bills.xlsx', {
      name: `${t('bills.money.title')} ${from} ${to}.xlsx`,
      params: { from, to, language: i18n.language },
    });
}
