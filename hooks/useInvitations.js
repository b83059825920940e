import { useServerMutation } from './useServerMutation';
import { useServerList, useServerQuery } from './useServerQuery';

const refreshOn = ['invitation.updated'];
const invalidates = ['/invitations'];

export const useReceivedInvitations = (options) =>
  useServerList('/invitations', { refreshOn, ...options });

export const useInvitation = (id) => useServerQuery(`/invitations/${encodeURIComponent(id)}`);

/** `subject` is `{ kind, subjectId }`. */
export const useSentInvitations = (subject) =>
  useServerList('/invitations/sent', { params: subject, refreshOn });

export const useInvite = () =>
  useServerMutation((body) => ({ path: '/invitations', body }), { invalidates }).mutateAsync;

export const useWithdrawInvitation = () =>
  useServerMutation(({ id }) => ({ method: 'delete', path: `/invitations/${id}` }), { invalidates })
    .mutateAsync;

export const useAnswerInvitation = () =>
  useServerMutation(
    ({ id, status }) => ({ method: 'patch', path: `/invitations/${id}`, body: { status } }),
    { invalidates },
  ).mutateAsync;
