import { isFilled } from './cells.js';

/** Whether an unquoted comma has moved cells out from under their headings. */
export function hasSpilled(cells, { header, byField, delimiter }, numberFields) {
  if (!delimiter) return false;
  if (cells.slice(header.length).some(isFilled)) return true;
  const columns = numberFields.flatMap((field) => byField.get(field) ?? []);
  const isSplit = ({ index }) => {
    const next = cells[index + 1];
    if (!/^\D*\d{1,3}$/.test(cells[index]) || !/^\d{2,3}(?:\D|$)/.test(next)) return false;
    const isWords = ['garageName', 'notes', 'description'].some((field) =>
      byField.get(field)?.some((column) => column.index === index + 1),
    );
    const isTail = /^0\d\d/.test(next) || (isWords && /^\d{3}(?:\.\d\d|\/[=-])?$/.test(next));
    return isTail || cells.length > header.length || !isFilled(header[index + 1]);
  };
  return delimiter === ',' && columns.some(isSplit);
}
