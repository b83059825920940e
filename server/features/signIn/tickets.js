// A ticket shows that its bearer has just given a contact's code. It carries a sign-in through its second step.
import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '../../../domain/refusal.js';
import { MINUTE } from '../../../domain/time.js';

const TICKET_LIFE = 30 * MINUTE;

const ticketOf = (app, contact, endsAt) =>
  `${endsAt}.${app.tokens.sign('ticket', `${contact.value}:${endsAt}`)}`;

export const issueTicket = (app, contact) =>
  ticketOf(app, contact, app.clock.millis() + TICKET_LIFE);

export function checkTicket(app, contact, ticket) {
  const [endsAt] = ticket.split('.');
  const [given, expected] = [ticket, ticketOf(app, contact, endsAt)].map((t) => Buffer.from(t));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  if (!isOurs || Number(endsAt) <= app.clock.millis()) throw new Refusal(401, 'ticket_expired');
}
