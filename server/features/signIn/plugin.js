import {
  contactOf,
  language,
  oneTimeCode,
  proofAnswers,
  withContact,
} from '../../../domain/account.js';
import { id, text } from '../../../domain/fields.js';
import { forbidden } from '../../../domain/refusal.js';
import { MINUTE } from '../../../domain/time.js';
import { forgetLapsedAllowances } from '../../database/allowances.js';
import { codeSentAnswer, tokensAnswer, userAnswer } from '../sessions/answers.js';
import { commitThenRefuse, forgetExpiredCodes, issueCode, redeemCode, SIGN_IN } from './codes.js';
import { enter, enterAfresh, enterByUndoing, enterWithProof, lockHolder } from './enter.js';
import { proofCodeOf, proofMethodOf } from './secondProof.js';
import { checkTicket } from './tickets.js';

const ticket = text(100).describe('From the refusal of POST /auth/verify');
const signedInAnswer = tokensAnswer.extend({ user: userAnswer });

const open = (summary, answer, shape) => ({
  config: { public: true },
  schema: {
    summary,
    body: withContact({ language: language.default('en'), ...shape }),
    response: { 200: answer },
  },
});

export default async function signIn(app) {
  const askCode = open('Send a sign-in code to a phone or an e-mail', codeSentAnswer);
  app.post('/auth/code', askCode, ({ body, ip }) =>
    issueCode(app, { ...SIGN_IN, contact: contactOf(body), language: body.language, address: ip }),
  );

  const verify = open('Sign in with a code, making the account if it is new', signedInAnswer, {
    code: oneTimeCode,
    attemptId: id.optional(),
  });
  app.post('/auth/verify', verify, ({ body }) => {
    const request = { ...SIGN_IN, ...body, contact: contactOf(body) };
    return redeemCode(app, request, (tx) => enter(app, tx, request));
  });

  function ticketHolderOf(body) {
    const contact = contactOf(body);
    checkTicket(app, contact, body.ticket);
    return contact;
  }

  const addStep = (path, summary, step, shape) =>
    app.post(path, open(summary, signedInAnswer, { ticket, ...shape }), async ({ body }) => {
      const request = { ...body, contact: ticketHolderOf(body) };
      return commitThenRefuse(app, (tx) => step(app, tx, request));
    });
  addStep('/auth/proof', 'Sign in to a long unused account with a second proof', enterWithProof, {
    code: oneTimeCode.optional(),
    answers: proofAnswers.optional(),
  });
  addStep('/auth/fresh-start', 'Start a new account with this contact instead', enterAfresh);
  addStep('/auth/undo', 'Put this contact back on its account, and sign in', enterByUndoing);

  const askProofCode = open('Send a second code to the account’s e-mail', codeSentAnswer, {
    ticket,
  });
  app.post('/auth/proof/code', askProofCode, async ({ body, ip }) => {
    const contact = ticketHolderOf(body);
    const { holder, isInDoubt } = await app.transaction((tx) => lockHolder(app, tx, contact));
    const method = isInDoubt && (await proofMethodOf(app.db, holder));
    if (method !== 'email') throw forbidden('no_proof_left');
    return issueCode(app, { ...proofCodeOf(holder), language: holder.language, address: ip });
  });

  async function forgetLapsed(now) {
    await forgetExpiredCodes(app.db, now);
    await forgetLapsedAllowances(app.db, now);
  }
  app.timedWork.add('forgetting codes and limits', forgetLapsed, { everyMs: 10 * MINUTE });
}
