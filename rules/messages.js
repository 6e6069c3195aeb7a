/** The toggle in Settings that stops each kind of message. The supplier's notices have none. */
const TOGGLE_OF_KIND = { invoice: 'newInvoice', reminder: 'reminders', offer: 'offers' };

export const TOGGLES = Object.values(TOGGLE_OF_KIND);

export const wantsKind = (prefs, kind) => prefs?.[TOGGLE_OF_KIND[kind]] ?? true;
