import cliProgress from 'cli-progress';
import { commandActor } from '../audit.js';
import { readConfig } from '../config.js';
import { withContext } from '../context.js';
import { importFiles } from './importFiles.js';
import { quoted } from './problems.js';
import { describeCounts, recordedAs } from './record.js';
import { checkRequest } from './request.js';

function filesIn(pairs) {
  if (pairs.length % 2 === 1) {
    throw new Error('Name each file after its kind, as in: import contracts contracts.csv');
  }
  const paths = pairs.filter((_, at) => at % 2 === 1);
  return paths.map((path, at) => ({ kind: pairs[at * 2], name: path, path }));
}

/** The percentages of the bar that each step fills. */
const SPANS = { reading: [0, 50], checking: [50, 70], saving: [70, 100] };

/** Drawn on standard error, and only on a terminal. */
function createBar() {
  // By default it turns off the terminal's line wrap, which Ctrl-C would leave off.
  const options = { format: '{step} {bar} {percentage}%', clearOnComplete: true, linewrap: true };
  const bar = new cliProgress.SingleBar(options, cliProgress.Presets.shades_classic);
  return {
    show({ step, done, total }) {
      const [from, to] = SPANS[step];
      const percent = from + ((to - from) * done) / total;
      if (step === 'reading' && bar.isActive) return bar.update(percent);
      // Starting draws at once. An update may wait for a timer, which SQLite's queries hold up.
      bar.stop();
      bar.start(100, percent, { step: step.padEnd(8) });
    },
    stop: () => bar.stop(),
  };
}

export async function runCommand(pairs, options) {
  const files = filesIn(pairs);
  checkRequest(files, options);
  const notes = [];
  const bar = createBar();
  const hooks = {
    onProgress: bar.show,
    onIgnored: ({ file, columns }) =>
      notes.push(`${file}: ignoring the unknown columns ${columns.map(quoted).join(', ')}`),
    beforeCommit: recordedAs(commandActor()),
  };
  const counts = await withContext(readConfig(process.env), (ctx) =>
    importFiles(ctx, files, { ...options, ...hooks, allowPdfs: true }),
  ).finally(() => {
    bar.stop();
    for (const note of notes) console.error(note);
  });
  console.log(describeCounts(counts).join('\n'));
  if (options.dryRun) console.log('This was a dry run: nothing was changed.');
}
