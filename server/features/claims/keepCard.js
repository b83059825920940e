import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { html } from '../../pages/html.js';

/** On a job's page. It stays once the job is kept, since the garage can open that page too. */
export const keepCard = ({ job, token, t }) =>
  isJobCard(job) && job.status === 'completed'
    ? html`<section class="card screen-only">
        <a class="button accent" href="/app/keep?token=${token}">${t('claims.page.keep')}</a>
        <p class="note">${t('claims.page.help')}</p>
      </section>`
    : '';
