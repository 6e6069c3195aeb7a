/** Someone about to register. */
export const NEWCOMER = {
  fullName: "Đurđica Šimić-O'Neil",
  oib: '12345678903',
  email: 'durdica@example.com',
  password: 'tri zelene kruške',
};

export const NEW_PASSWORD = 'plavi vlak za Rijeku';

export const codeIn = (mail) => /^\d{6}/.exec(mail.subject)?.[0];

export const secretIn = (mail) => /\/reset-password#secret=([\w-]+)/.exec(mail.text)?.[1];

export const otherThan = (code) => (code === '000000' ? '111111' : '000000');

export const statusesOf = (answers) => answers.map(({ status }) => status).sort();

/** Calls `act(index)` so many times, one after another. */
export async function repeat(count, act) {
  const answers = [];
  for (let index = 0; index < count; index += 1) answers.push(await act(index));
  return answers;
}

/** Makes a request that mails a code. Answers the `mail`, and what one would `enter` from it. */
export async function askForCode(api, path, body, caller = api.nobody) {
  const answer = await caller.post(path, body);
  const [mail] = await api.sendMails();
  return { answer, mail, enter: { attemptId: answer.body.attemptId, code: mail && codeIn(mail) } };
}

/** Registers `NEWCOMER`, with changes, and answers what verifying answered. */
export async function signUp(api, changes) {
  const { enter } = await askForCode(api, '/auth/register', { ...NEWCOMER, ...changes });
  return (await api.nobody.post('/auth/verify', enter)).body;
}

export const rowsOf = ({ ctx }, table) => ctx.db.selectFrom(table).selectAll().execute();
