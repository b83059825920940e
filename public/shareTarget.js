// Part of the service worker. What another app shares stays on the device, also offline, until
// utils/incoming.web.js takes it.
const scope = self.registration.scope;

async function keepShare(request) {
  const form = await request.formData();
  const at = Date.now();
  const waiting = await caches.open('incoming');
  await waiting.put(`${scope}share?at=${at}&id=${crypto.randomUUID()}`, new Response(form));
}

self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method !== 'POST' || url !== `${scope}share`) return;
  const openApp = (outcome) => () => Response.redirect(`${scope}#${outcome}`, 303);
  event.respondWith(keepShare(event.request).then(openApp('shared'), openApp('share-failed')));
});
