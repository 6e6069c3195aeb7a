// By the word in the user agent. Each also claims to be some of those after it.
const BROWSERS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  Windows: 'Windows',
  Mac: 'macOS',
  Linux: 'Linux',
};

const first = (names) =>
  names[Object.keys(names).find((word) => navigator.userAgent.includes(word))];

export const deviceName = () => [first(BROWSERS), first(SYSTEMS)].filter(Boolean).join(' • ');
