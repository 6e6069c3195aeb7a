let last = Promise.resolve();

/**
 * Runs changes to stored profiles one after another, so that a slow write cannot land after the
 * removal that was meant to wipe it.
 */
export function inTurn(change) {
  const result = last.then(change);
  last = result.catch(() => {});
  return result;
}
