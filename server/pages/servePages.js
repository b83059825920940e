// Pages that whoever holds the link may open, with no account and no script.
//
//   await servePages(app, 'job', (pages) => {          // under /p/job
//     pages.get('/:token', { schema: { params: tokenParams, querystring: languageQuery } }, (request, reply) =>
//       sendPage(reply, { language, title, subtitle, plate, body: html`<p>${words}</p>` }));
//   });
//
// Each route is public, rate limited by address, and kept from search engines, referrers and the log.
// Forms post as usual. A refusal reaches a browser as a page. A GET must change nothing: previews fetch links.
import { createHash, randomBytes } from 'node:crypto';
import helmet from '@fastify/helmet';
import { z } from 'zod';
import { choice } from '../../domain/fields.js';
import { formatPlate } from '../../domain/plate.js';
import { notFound } from '../../domain/refusal.js';
import { refusalFor, sendError } from '../plugins/errors.js';
import { textsIn } from '../texts.js';
import { html } from './html.js';
import { STYLE } from './style.js';

const ROOT = '/p/';
const LANGUAGE_NAMES = { sw: 'Kiswahili', en: 'English' };
const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const SHARE_OF_ACCOUNTS_LIMIT = 1 / 5;

/** 128 random bits, in letters and digits only: chat apps leave a last `-` or `_` out of a link. */
export const newPageToken = () => randomBytes(16).toString('hex');
export const pagePath = (name, token) => `${ROOT}${name}/${token}`;
export const withoutPageToken = (path) => (path.includes(ROOT) ? `${ROOT}…` : path);

export const tokenParams = z.object({ token: z.string().regex(/^[\da-f]{32}$/) });
/** With none, the page chooses, usually the language of whoever made the link. */
export const languageQuery = z.object({ language: choice(LANGUAGES).optional().catch(undefined) });

const styleTag = html([`<style>${STYLE}</style>`]);

const otherLanguages = (language) =>
  LANGUAGES.filter((code) => code !== language).map(
    (code) => html`<a href="?language=${code}" lang="${code}">${LANGUAGE_NAMES[code]}</a>`,
  );

/** `body` is made with `html`, from the classes of style.js. */
export function sendPage(reply, { language, title, subtitle, plate, body, isBilingual }) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${styleTag}
      </head>
      <body>
        <header>
          <div class="row">
            <div>
              <h1>${title}</h1>
              <p class="note">${subtitle}</p>
            </div>
            ${plate && html`<span class="plate">${formatPlate(plate)}</span>`}
          </div>
        </header>
        <main>${body}</main>
        <footer class="row">
          <span>${textsIn(language)('common.appName')}</span>
          ${!isBilingual && otherLanguages(language)}
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.text);
}

function sendRefusal(error, request, reply) {
  if (!request.headers.accept?.includes('text/html')) return sendError(error, request, reply);
  const { status, reason, params } = refusalFor(error, request);
  const key = status === 404 ? 'pages.gone' : `errors.${reason}`;
  const body = LANGUAGES.map(
    (code) => html`<p class="card" lang="${code}">${textsIn(code)(key, { replace: params })}</p>`,
  );
  const title = textsIn('sw')('common.appName');
  return sendPage(reply.code(status), { language: 'sw', title, body, isBilingual: true });
}

const HEADERS = {
  referrerPolicy: { policy: 'no-referrer' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: [`'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`],
      imgSrc: ["'self'", 'data:'],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
};

export function servePages(app, name, addRoutes) {
  const max = Math.ceil(app.config.rateLimitPerMinute * SHARE_OF_ACCOUNTS_LIMIT);
  async function scope(pages) {
    await pages.register(helmet, { ...HEADERS, strictTransportSecurity: app.config.httpsOnly });
    pages.addHook('onSend', async (request, reply) => {
      reply.header('x-robots-tag', 'noindex, nofollow');
    });
    pages.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string', bodyLimit: 4096 },
      async (request, text) => Object.fromEntries(new URLSearchParams(text)),
    );
    pages.setErrorHandler(sendRefusal);
    pages.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));

    const adderOf = (method) => (url, options, handler) =>
      pages.route({
        ...{ method, url, handler, ...options },
        schema: { hide: true, ...options.schema },
        config: { public: true, rateLimit: { max }, ...options.config },
      });
    addRoutes({ get: adderOf('GET'), post: adderOf('POST') });
  }
  return app.register(scope, { prefix: ROOT + name });
}
