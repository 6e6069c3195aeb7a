const wordsOf = (name) => name.split(/\s+/).filter(Boolean);

/** The first letters of the first and last name. */
export function initialsOf({ displayName }) {
  const words = wordsOf(displayName);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(([letter]) => letter.toUpperCase()).join('');
}

export const shortName = ({ nickname, displayName }) => nickname || wordsOf(displayName)[0];
