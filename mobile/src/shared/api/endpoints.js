export const endpoints = {
  supplier: '/supplier',
  snapshot: '/snapshot',

  register: '/auth/register',
  verify: '/auth/verify',
  resend: '/auth/resend',
  login: '/auth/login',
  logout: '/auth/logout',
  forgot: '/auth/forgot',
  reset: '/auth/reset',

  password: '/me/password',
  email: '/me/email',
  confirmEmail: '/me/email/confirm',
  sessions: '/me/sessions',
  session: (id) => `/me/sessions/${id}`,
  deletion: '/me/deletion',
  prefs: '/prefs',

  link: '/meters/link',
  confirmLink: '/meters/link/confirm',
  resendLinkCode: '/meters/link/resend',
  offeredMeters: '/meters/offered',
  linkOffered: '/meters/link/offered',

  meterBills: (id) => `/meters/${id}/bills`,
  meterReadings: (id) => `/meters/${id}/readings`,
  readings: '/readings',
  billPdf: (id) => `/bills/${id}/pdf`,
  delivery: (contractId) => `/contracts/${contractId}/delivery`,
  guests: (contractId) => `/contracts/${contractId}/guests`,
  guest: (contractId, guestId) => `/contracts/${contractId}/guests/${guestId}`,

  requests: '/requests',
  solar: '/solar',
  solarDocument: (id) => `/solar/documents/${id}`,
  messages: '/messages',
};
