import { createTransport } from 'nodemailer';
import { NOT_TAKEN, REFUSED, SENT, UNCONFIRMED } from './outcomes.js';

function outcomeOf({ responseCode, command }, written) {
  if (!responseCode) return written ? UNCONFIRMED : NOT_TAKEN;
  // Any other refusal, such as of our password, is the operator's to mend, so the message waits.
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command) ? REFUSED : NOT_TAKEN;
}

/** Sends one plain-text e-mail, and resolves to `{ outcome, detail }`. */
export const smtpSender = (url, from) => async (message, timeoutMs) => {
  // No pool: a pooled transport sends a message again when its connection drops.
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  let written = false;
  transport.use('stream', (mail, done) => {
    mail.message.processFunc((body) => body.once('end', () => (written = true)));
    done();
  });
  try {
    const { to, subject, text } = message;
    const headers = { 'Auto-Submitted': 'auto-generated' };
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
    return { outcome: SENT };
  } catch (error) {
    return { outcome: outcomeOf(error, written), detail: error.responseCode ?? error.code };
  }
};
