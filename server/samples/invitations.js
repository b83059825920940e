// For tests and the demo. `inviter` and `invitee` are signed-in clients.

export function inviteAccount(inviter, { user }, subject) {
  const contact = user.email ? { email: user.email } : { phone: user.phone };
  return inviter.create('/invitations', { ...subject, ...contact });
}

export async function inviteAndAccept(inviter, invitee, subject) {
  const { id } = await inviteAccount(inviter, invitee, subject);
  return invitee.must('PATCH', `/invitations/${id}`, { status: 'accepted' });
}
