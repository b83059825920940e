import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { notFound } from '../../domain/refusal.js';

const HAS_CONTENT_HASH = /[.-][\da-f]{32}(?:@\dx)?\./;
const SELF = "'self'";

export const hasWebApp = ({ webDir }) => existsSync(path.join(webDir, 'index.html'));

/** The built web app under /app/. Only pages get the browser headers: the API's replies stay small. */
export default async function webApp(app) {
  await app.register(helmet, {
    strictTransportSecurity: app.config.httpsOnly,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(serveStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  const page = {
    config: { public: true, rateLimit: false },
    schema: { hide: true },
    compress: false,
  };
  for (const url of ['/', '/app']) app.get(url, page, (request, reply) => reply.redirect('/app/'));
  // The service worker takes shares. One gets here only before that is installed, and is not read.
  const shareFailed = async (request, reply) => reply.redirect('/app/#share-failed', 303);
  app.post('/app/share', { ...page, onRequest: shareFailed }, shareFailed);
  app.get('/app/*', page, (request, reply) => {
    if (!hasWebApp(app.config)) throw notFound();
    const wanted = request.params['*'];
    // Every screen's link is the one page.
    const file = path.extname(wanted) ? wanted : 'index.html';
    const lasting = HAS_CONTENT_HASH.test(file);
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.header('vary', 'accept-encoding').sendFile(file, app.config.webDir);
  });
}
