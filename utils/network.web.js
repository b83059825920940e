export function watchLink(onChange) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}

const costsData = () => !['wifi', 'ethernet'].includes(navigator.connection?.type);

/** Whether bytes cost money. Most browsers do not name the link, which then counts as mobile data. */
export const isMetered = async () => costsData();

export function watchMetered(onChange) {
  const report = () => onChange(costsData());
  navigator.connection?.addEventListener('change', report);
  return () => navigator.connection?.removeEventListener('change', report);
}
