import { localClient } from '../samples/localClient.js';

/** Signing in by code as a phone does it. `codes` is from `catchPrintedCodes`. */
export function signingIn(server, codes) {
  async function giveCode(client, path, contact) {
    await client.create(`${path}/code`, contact);
    const code = codes.last(contact.phone ?? contact.email);
    return client.post(`${path}/verify`, { ...contact, code });
  }
  const verify = (contact) => giveCode(server.anonymous, '/auth', contact);
  return {
    verify,
    addContact: (account, contact) => giveCode(account, '/me/contacts', contact),
    /** A client for a signed-in answer. */
    deviceOf: ({ body }) => ({ ...localClient(server.app, () => body.accessToken), ...body }),
    /** Gives the code, and then `step(name, fields)` sends a second step with its ticket. */
    async begin(contact) {
      const { body } = await verify(contact);
      const step = (name, fields) =>
        server.anonymous.post(`/auth/${name}`, {
          ...contact,
          ticket: body.params.ticket,
          ...fields,
        });
      return { ...body, step };
    },
  };
}
