import { contactOf, language, oneTimeCode, withContact } from '../../../domain/account.js';
import { id } from '../../../domain/fields.js';
import { MINUTE } from '../../../domain/time.js';
import { forgetLapsedAllowances } from '../../database/allowances.js';
import { codeSentAnswer, tokensAnswer, userAnswer } from '../sessions/answers.js';
import { startSession } from '../sessions/sessions.js';
import { createUser, loadUser } from '../sessions/users.js';
import { findHolder, forgetExpiredCodes, issueCode, redeemCode, SIGN_IN } from './codes.js';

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
    const contact = contactOf(body);
    const { code, attemptId } = body;
    return redeemCode(app, { ...SIGN_IN, contact, code, attemptId }, async (tx) => {
      const holder = await findHolder(tx, contact);
      const fields = { [contact.kind]: contact.value, language: body.language };
      const user = await (holder
        ? loadUser(tx, holder.id)
        : createUser(tx, fields, app.clock.now()));
      if (!holder) await app.invitations.tellWaiting(tx, user.id);
      const { accessToken, refreshToken } = await startSession(app, tx, user.id);
      return { accessToken, refreshToken, user };
    });
  });

  async function forgetLapsed(now) {
    await forgetExpiredCodes(app.db, now);
    await forgetLapsedAllowances(app.db, now);
  }
  app.timedWork.add('forgetting codes and limits', forgetLapsed, { everyMs: 10 * MINUTE });
}
