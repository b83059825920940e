import { signIn } from '../../store/session';
import { api } from '../../utils/api';
import { i18n } from '../../utils/i18n';

const post = async (path, body) =>
  (await api.post(path, { ...body, language: i18n.language })).data;

const requestCode = (contact) => post('/auth/code', contact);

const verifyCode = async (contact, code) =>
  signIn(await post('/auth/verify', { ...contact, code }));

const actions = { requestCode, verifyCode };

/** A `contact` is `{ phone }` or `{ email }`. */
export const useSignIn = () => actions;
