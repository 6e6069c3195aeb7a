import { randomUUID } from 'node:crypto';

let stampedAt;
let stamp;

/**
 * A version 7 UUID, which starts with the time. Rows of one file then lie together in every index,
 * where random ids would have a large merge rewrite pages all over it.
 */
export function newId() {
  const now = Date.now();
  if (now !== stampedAt) {
    const hex = (stampedAt = now).toString(16).padStart(12, '0');
    stamp = `${hex.slice(0, 8)}-${hex.slice(8)}-7`;
  }
  return stamp + randomUUID().slice(stamp.length);
}
