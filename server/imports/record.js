import { recordAction } from '../audit.js';

export const describeCounts = (counts) =>
  Object.entries(counts).map(
    ([kind, { added, changed, unchanged }]) =>
      `${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged`,
  );

/** A `beforeCommit` that records the import among the back office's actions. */
export const recordedAs = (actor) => (ctx, counts) =>
  recordAction(ctx, { actor, action: 'import', subject: describeCounts(counts).join('; ') });
