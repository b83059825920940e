import { fitOneSms } from './smsText.js';

async function openSms({ kannelUrl, smsCountries }) {
  const { kannelSender } = await import('./kannel.js');
  const { parsePhoneNumberFromString } = await import('libphonenumber-js/min');
  return {
    send: kannelSender(kannelUrl),
    reaches: (phone) => smsCountries.includes(parsePhoneNumberFromString(phone)?.country),
    fit: fitOneSms,
    atOnce: 20,
  };
}

async function openEmail({ smtpUrl, mailFrom }) {
  const { smtpSender } = await import('./smtp.js');
  return { send: smtpSender(smtpUrl, mailFrom), reaches: () => true, fit: String, atOnce: 5 };
}

/** The channels that have a sender, by name. Their libraries are loaded only then. */
export const openChannels = async (config) => ({
  ...(config.kannelUrl && { sms: await openSms(config) }),
  ...(config.smtpUrl && { email: await openEmail(config) }),
});
