import { needsRenewal } from '../../../domain/records/papers.js';

/** The one thing to know about all vehicles' papers. */
export function headlineOf(standings, t) {
  if (standings.length === 0) return t('home.welcome');
  const alerts = standings.flatMap((standing) => standing.alerts);
  const toRenew = alerts.filter((series) => needsRenewal(series) && !series.next).length;
  if (toRenew > 0) return t('home.toRenew', { count: toRenew });
  if (alerts.length > 0) return t('home.toCheck');
  const toAdd = standings.flatMap(({ missing }) => missing).length;
  return toAdd > 0 ? t('home.toAdd', { count: toAdd }) : t('home.inOrder');
}
