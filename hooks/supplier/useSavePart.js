import { useRef } from 'react';
import { byEditing } from '../../utils/corrections.js';
import { useUploadOnce } from '../useUploadOnce';
import { useServerCreate, useServerMutation } from '../useServerMutation';

const PARTS = { invalidates: ['/parts'] };

const changedFields = (fields, before) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => String(value) !== String(before[name])),
  );

/** Adds a part, or sends what differs from `opened`, the part as its form first showed it. */
export function useSavePart(opened) {
  const urlOf = useUploadOnce();
  const add = useServerCreate('/parts', { correct: () => byEditing() });
  const toEdit = (body) => ({ method: 'patch', path: `/parts/${opened?.id}`, body });
  const edit = useServerMutation(toEdit, PARTS);
  const stockSeen = useRef(opened?.stock);

  function noteStock(error) {
    if (error.reason === 'part_stock_moved') stockSeen.current = error.params.stock;
    return Promise.reject(error);
  }

  return async ({ photo, ...values }) => {
    const fields = { ...values, photoUrl: photo ? await urlOf(photo) : null };
    if (!opened) return add.mutateAsync(fields);
    const stockWas = stockSeen.current;
    const changes = changedFields(fields, { ...opened, stock: stockWas });
    return edit.mutateAsync({ ...changes, stockWas }).catch(noteStock);
  };
}

export const useRemovePart = () =>
  useServerMutation((id) => ({ method: 'delete', path: `/parts/${id}` }), PARTS).mutateAsync;
