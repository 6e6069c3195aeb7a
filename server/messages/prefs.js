const DEFAULTS = { newInvoice: true, reminders: true, offers: true };

export async function prefsOf({ db }, user) {
  const stored = await db
    .selectFrom('notificationPrefs')
    .select(Object.keys(DEFAULTS))
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return stored ?? DEFAULTS;
}
