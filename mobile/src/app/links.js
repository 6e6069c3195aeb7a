import { openInProfile, openRoute } from '../shared/profiles/enter';

const ID = '[\\da-f-]{36}';

/** Paths below `/profiles/USER_ID`. A named group becomes a param. */
const PROFILE_PATHS = {
  Home: '',
  Messages: '/messages',
  OpenBills: '/bills',
  MeterDetail: `/meters/(?<meterId>${ID})`,
  BillDetail: `/meters/(?<meterId>${ID})/bills/(?<billId>${ID})`,
};

/** `{ userId?, route }` for one of our addresses, on the web or under the app's scheme. */
export function parseLink(url) {
  const [address, ...extras] = url.split(/[?#]/);
  if (/\/reset-password\/?$/.test(address)) {
    const params = Object.fromEntries(new URLSearchParams(extras.join('&')));
    return { route: { name: 'ResetPassword', params } };
  }
  const [, userId, rest] = new RegExp(`/profiles/(${ID})(.*?)/?$`).exec(address) ?? [];
  if (!userId) return null;
  for (const [name, path] of Object.entries(PROFILE_PATHS)) {
    const match = new RegExp(`^${path}$`).exec(rest);
    if (match) return { userId, route: { name, params: { ...match.groups } } };
  }
  return { userId, route: { name: 'Home' } };
}

export const openLink = ({ userId, route }) =>
  userId ? openInProfile(userId, route) : openRoute(route);
