import { startApi } from './api.js';
import { ACTIONS, perform } from '../office/actions.js';

/** Runs what `utility-account office <command>` would, with its input by name. */
export function runAction(ctx, command, input) {
  const action = ACTIONS.find(({ group, verb }) => `${group} ${verb}` === command);
  return perform(ctx, 'command:test', action, input);
}

/** `startApi`, with `office`: a caller of /api/office that holds a token named "billing". */
export async function startOffice(t, options) {
  const api = await startApi(t, options);
  const token = await runAction(api.ctx, 'tokens create', { name: 'billing' });
  const underOffice = ([method, call]) => [
    method,
    (path, ...rest) => call(`/office${path}`, ...rest),
  ];
  const office = Object.fromEntries(Object.entries(api.as(token)).map(underOffice));
  return { ...api, office, token };
}

/** The titles and texts in someone's inbox, newest first. */
export const inboxOf = async (who) =>
  (await who.get('/messages')).body.messages.map(({ title, body }) => ({ title, body }));
