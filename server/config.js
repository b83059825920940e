import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { readEmail, readPhone } from '../domain/contact.js';
import { flag, wholeNumber } from '../domain/fields.js';

const url = (protocols, example) =>
  z
    .string()
    .refine(
      (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1)),
      `must be an address such as ${example}`,
    );
const count = (min, max, fallback) =>
  wholeNumber(min, max, `must be a whole number from ${min} to ${max}`).default(fallback);
const list = (isValid, example) =>
  z
    .string()
    .transform((value) => value.split(',').map((item) => item.trim()))
    .refine((items) => items.every(isValid), `must be like ${example}`);
const contact = z
  .string()
  .transform((value) => readEmail(value).value ?? readPhone(value, { allowLandline: true }).value)
  .refine(Boolean, 'must be one phone number or one e-mail address');
const isCountry = (text) => /^[A-Z]{2}$/.test(text);

function isAddressRange(text) {
  const [, address, bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return bits >= 1 && bits <= { 4: 32, 6: 128 }[isIP(address)];
}

const settings = z.object({
  PORT: count(0, 65535, 3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: url(['postgres', 'postgresql'], 'postgres://user@host/database').optional(),
  RATE_LIMIT_PER_MINUTE: count(1, 1e9, 600),
  STORAGE_PER_ACCOUNT_MB: count(10, 1e6, 1000),
  TRUSTED_PROXIES: list(isAddressRange, '127.0.0.1,10.0.0.0/8').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  HTTPS_ONLY: flag.default(false),
  KANNEL_URL: url(['http', 'https'], 'http://host:13013/cgi-bin/sendsms?username=…').optional(),
  SMS_COUNTRIES: list(isCountry, 'TZ,KE').default('TZ'),
  SMS_CODES_PER_DAY: count(0, 1e9, 5000),
  SMS_NOTICES_PER_DAY: count(0, 1e9, 20000),
  SMTP_URL: url(['smtp', 'smtps'], 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().optional(),
  SUPPORT_CONTACT: contact.optional(),
  VALHALLA_URL: url(['http', 'https'], 'http://host:8002').optional(),
});

const WEB_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));

export class ConfigError extends Error {}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, first) => first.toUpperCase());

/** The environment's settings under camel-case names, or a ConfigError that names each bad one. */
export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  const problems = (error?.issues ?? []).map(({ path: [name], message, options }) =>
    options
      ? `${name} must be one of ${options.join(', ')}`
      : `${name} ${message === 'not_valid' ? 'is not valid' : message}`,
  );
  if (data?.SMTP_URL && !data.MAIL_FROM) problems.push('MAIL_FROM must be set with SMTP_URL');
  if (problems.length > 0) throw new ConfigError(problems.join('\n'));
  const named = Object.entries(data).map(([name, value]) => [camelCase(name), value]);
  return {
    ...Object.fromEntries(named),
    dataDir: path.resolve(data.DATA_DIR),
    webDir: WEB_DIR,
  };
}
