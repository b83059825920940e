import features from '../../locales/en/index.js';

const sections = [...new Set(features.flatMap(Object.keys))].join('|');
const fileEnding = '(?:csv|pdf|ics|zip|xlsx|json|png|jpg)\\b';
// What a missing translation leaves on screen: a key such as `papers.title`, or `{{name}}`.
const rawTextPattern = `(?<![\\w./@-])(?:${sections})\\.(?!${fileEnding})[a-z]|\\{\\{\\w`;

// Runs in the page.
function reportFromPage(pattern) {
  const rawText = new RegExp(pattern);
  const check = (text) => {
    if (rawText.test(text ?? '')) window.reportFault(`Untranslated text: ${text}`);
  };
  const labels = ['aria-label', 'placeholder', 'alt'];
  const checkNode = (node) => {
    if (node.nodeType === Node.TEXT_NODE) return check(node.data);
    if (node.nodeType !== Node.ELEMENT_NODE || node.matches('head, style, script')) return;
    labels.forEach((label) => check(node.getAttribute(label)));
    node.childNodes.forEach(checkNode);
  };
  new MutationObserver((changes) => {
    for (const { type, target, addedNodes } of changes) {
      (type === 'childList' ? addedNodes : [target]).forEach(checkNode);
    }
  }).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: labels,
  });
  document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
    window.reportFault(`Blocked by ${effectiveDirective}: ${blockedURI}`),
  );
}

/** Adds to `faults` whatever no test should meet, on any page of the context. */
export async function watchForFaults(context, serverUrl, faults) {
  const checkHost = (address) => {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)/.test(protocol) && host !== new URL(serverUrl).host) {
      faults.add(`Request to another host: ${address}`);
    }
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (thrown) =>
    faults.add(`Page error: ${thrown.error().stack || thrown.error()}`),
  );
  // React logs what an error boundary caught. The browser's own notes on requests have no arguments.
  context.on('console', (message) => {
    const isFromApp = message.type() === 'error' && message.args().length > 0;
    if (isFromApp) faults.add(`Logged error: ${message.text()}`);
  });
  await context.exposeFunction('reportFault', (fault) => void faults.add(fault));
  await context.addInitScript(reportFromPage, rawTextPattern);
}
