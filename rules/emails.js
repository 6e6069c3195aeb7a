import { plainLowerCase } from './letters.js';

// The most used first, since the first that fits is suggested.
const PROVIDERS = [
  'gmail.com',
  'yahoo.com',
  'hotmail.com',
  'outlook.com',
  'icloud.com',
  'net.hr',
  'email.t-com.hr',
  'zg.t-com.hr',
  'inet.hr',
  'vip.hr',
  'optinet.hr',
  'xnet.hr',
  'live.com',
  'proton.me',
  'protonmail.com',
  'mail.com',
  'email.com',
  'ymail.com',
];

// Short names are one letter away from too many real ones: hep.hr, vio.hr, love.com.
const SHORTEST_CORRECTED = 'gmail.com'.length;

function split(email) {
  const at = email.lastIndexOf('@');
  return [email.slice(0, at), email.slice(at + 1)];
}

/** One letter wrong, added or dropped, or two neighbours swapped. */
function isOneSlipFrom(typed, meant) {
  const at = [...meant, ''].findIndex((letter, index) => letter !== typed[index]);
  const [a, b] = [typed.slice(at), meant.slice(at)];
  return (
    a.slice(1) === b.slice(1) ||
    a.slice(1) === b ||
    a === b.slice(1) ||
    a === b[1] + b[0] + b.slice(2)
  );
}

/** The address that was probably meant by one such as ana@gmial.com, or null. */
export function suggestEmail(email) {
  if (!email.includes('@')) return null;
  const [name, domain] = split(email);
  if (!name || PROVIDERS.includes(domain)) return null;
  const meant = PROVIDERS.find(
    (provider) =>
      provider.length >= SHORTEST_CORRECTED &&
      (isOneSlipFrom(domain, provider) || domain.replace(/\.hr$/, '.com') === provider),
  );
  return meant ? `${name}@${meant}` : null;
}

/** Enough for its owner to recognise an address: a•••@e•••.com. */
export function maskEmail(email) {
  const [name, domain] = split(email);
  return `${name[0]}•••@${domain[0]}•••${domain.slice(domain.lastIndexOf('.'))}`;
}

/** A second address for the same mailbox, tagged with a first name, that is not among `taken`. */
export function plusAddress(email, fullName, taken) {
  const [name, domain] = split(email);
  const [firstName] = fullName.trim().split(/\s/);
  const tag = plainLowerCase(firstName).replace(/[^a-z\d]/g, '');
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? tag : `${tag}${count}`;
    const address = `${name.split('+')[0]}+${suffix}@${domain}`;
    if (suffix && !taken.includes(address)) return address;
  }
}
