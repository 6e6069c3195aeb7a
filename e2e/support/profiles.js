/** Stores sessions in the browser as signing in would have, the first as the last used. */
export async function storeProfiles(page, households) {
  const entries = households.flatMap(({ token, endSecret, user }, index) => [
    [`session.${user.id}`, { token, endSecret, user }],
    [
      `profile.1.${user.id}`,
      {
        userId: user.id,
        displayName: user.fullName,
        email: user.email,
        maskedOib: user.maskedOib,
        nickname: '',
        color: index,
        status: 'signedIn',
        settings: {},
        sessionRef: `session.${user.id}`,
        lastUsedAt: households.length - index,
      },
    ],
  ]);
  await page.goto('/api/health');
  await page.evaluate((pairs) => {
    for (const [key, value] of pairs) localStorage.setItem(key, JSON.stringify(value));
  }, entries);
}
