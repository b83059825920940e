import { inviteAndAccept } from './invitations.js';

/** For tests and the demo: `account` joins the garage of `operator`. Gives the mechanic. */
export async function addMechanic(operator, garageId, account) {
  await inviteAndAccept(operator, account, { kind: 'mechanic', subjectId: garageId });
  const { items } = await operator.must('GET', '/mechanics');
  return items.find(({ userId }) => userId === account.user.id);
}
