import { object } from 'yup';
import { recordAction } from '../audit.js';
import { write } from '../db/write.js';
import { validated } from '../http/validation.js';
import { customerActions } from './actions/customers.js';
import { deletionActions } from './actions/deletions.js';
import { messageActions } from './actions/messages.js';
import { oibActions } from './actions/oib.js';
import { readingActions } from './actions/readings.js';
import { recordActions } from './actions/records.js';
import { requestActions } from './actions/requests.js';
import { solarActions } from './actions/solar.js';
import { tokenActions } from './actions/tokens.js';

/**
 * Everything that the back office can do. The commands and the HTTP API are both made from this.
 * - `command`: its words and `<arguments>`; other fields of `input` become options
 * - `route`: its method and path under /api/office; without one it is only a command
 * - `input`: yup fields, whose cleaned values `run(ctx, input)` gets
 * - `recorded`: the fields that the audit record holds besides the arguments
 * - `readOnly`: it needs no transaction; `download`: it answers a file; `upload`: it takes `file`
 */
export const ACTIONS = [
  ...readingActions,
  ...requestActions,
  ...deletionActions,
  ...customerActions,
  ...oibActions,
  ...solarActions,
  ...messageActions,
  ...recordActions,
  ...tokenActions,
].map(({ command, input, recorded = [], ...action }) => {
  const [group, verb, ...rest] = command.split(' ');
  const args = rest.map((word) => word.slice(1, -1));
  return { ...action, group, verb, args, schema: object(input), recorded: [...args, ...recorded] };
});

/** Checks the input and runs the action. A change and its record are saved together or not at all. */
export function perform(ctx, actor, action, given) {
  const input = validated(action.schema, given);
  const subject = action.recorded
    .filter((name) => input[name] !== undefined)
    .map((name) => `${name}=${input[name]}`)
    .join(' ');
  const work = async (ctx) => {
    const result = await action.run(ctx, input);
    await recordAction(ctx, { actor, action: `${action.group} ${action.verb}`, subject });
    return result;
  };
  return action.readOnly ? work(ctx) : write(ctx, work);
}
