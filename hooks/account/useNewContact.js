import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

const path = '/me/new-contact';

export const useNewContact = () =>
  useServerQuery(path, { refreshOn: ['notice.created', 'notice.read'] });

export const useObjectToContact = () =>
  useServerMutation(() => ({ method: 'delete', path }), { invalidates: [path] }).mutateAsync;
