import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { commandActor } from '../audit.js';
import { readConfig } from '../config.js';
import { withContext } from '../context.js';
import { groupBy } from '../groupBy.js';
import { ACTIONS, perform } from './actions.js';

const flagOf = (name) => `--${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;

const helpFor = ({ label, oneOf }) => (oneOf.length > 0 ? `${label}: ${oneOf.join(', ')}` : label);

async function save({ bytes, contentType }, path) {
  if (!path && process.stdout.isTTY && !contentType.startsWith('text/')) {
    throw new Error('This file is not text. Add --output FILE.');
  }
  const target = path ? createWriteStream(path, { mode: 0o600 }) : process.stdout;
  await pipeline(Readable.from(bytes), target).catch((error) => {
    // Whatever reads the output, such as `head`, has had enough.
    if (error.code !== 'EPIPE') throw error;
  });
}

/** Names the argument or option of each field that was refused. */
function explained(error, { args }) {
  if (!error.fields) return error;
  const nameOf = (field) => (args.includes(field) ? `<${field}>` : flagOf(field));
  const lines = Object.entries(error.fields).map(([field, { en }]) => `${nameOf(field)}: ${en}`);
  return new Error(lines.join('\n'));
}

async function run(action, { output, ...given }) {
  if (action.upload) given.file = await readFile(given.file);
  await withContext(readConfig(process.env), async (ctx) => {
    const result = await perform(ctx, commandActor(), action, given);
    if (action.download) await save(result, output);
    else console.log(typeof result === 'string' ? result : JSON.stringify(result, null, 2));
  });
}

function addCommand(group, action) {
  const command = group.command(action.verb).description(action.summary);
  for (const [name, field] of Object.entries(action.schema.describe().fields)) {
    const flags = field.type === 'boolean' ? flagOf(name) : `${flagOf(name)} <value>`;
    if (action.args.includes(name)) command.argument(`<${name}>`, helpFor(field));
    else if (field.optional) command.option(flags, helpFor(field));
    else command.requiredOption(flags, `${helpFor(field)} (required)`);
  }
  if (action.download) command.option('--output <file>', 'write to this file, not standard output');

  command.action(async () => {
    const named = action.args.map((name, index) => [name, command.args[index]]);
    await run(action, { ...command.opts(), ...Object.fromEntries(named) }).catch((error) => {
      throw explained(error, action);
    });
  });
}

/** `utility-account office`, with a command for each action. */
export function officeProgram() {
  const program = new Command('utility-account office')
    .description("The supplier's back office. Files are published with `utility-account import`.")
    .showHelpAfterError('(add --help for usage)');
  for (const [name, actions] of groupBy(ACTIONS, ({ group }) => group)) {
    const group = program.command(name).summary(actions.map(({ verb }) => verb).join(', '));
    for (const action of actions) addCommand(group, action);
  }
  return program;
}
