import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { openApp, restartApp, settle } from '../../../testing/app';
import { phone } from '../../../testing/phone';
import { people, plainStorage, rendered, snapshotOf } from '../../../testing/profiles';
import { standIn } from '../../../testing/standIn';
import { addProfile, switchProfile } from './enter';
import { removeProfile } from './leave';
import { clientOf, refreshProfile } from './refresh';
import { currentStage, findProfile } from './store';

const isSignedIn = ({ user }) => findProfile(user.id)?.status === 'signedIn';
const refresh = ({ user }) => refreshProfile(user.id).catch(() => {});

const STEPS = {
  async add(person) {
    Object.assign(person, await standIn.signIn(person));
    await addProfile(person);
  },
  switch: (person) => isSignedIn(person) && switchProfile(person.user.id),
  expire: (person) => isSignedIn(person) && standIn.endSession(person).then(() => refresh(person)),
  remove: (person) => removeProfile(person.user.id),
  async delay(person, late) {
    if (!isSignedIn(person)) return;
    // A change, so that the late answer has data in it.
    const changes = { address: `${person.address}, ${late.length}${standIn.calls.length}` };
    await standIn.changeRow('meteringPoints', person.meters[0].meteringPointId, changes);
    const answer = standIn.hold(snapshotOf(person));
    refresh(person);
    await answer.arrived;
    late.push(answer);
  },
  deliver: (person, late) => late.shift()?.release(),
};

async function expectSealed(everyone) {
  const { userId } = currentStage();
  for (const person of everyone) {
    const isOnStage = person.user.id === userId;
    expect(rendered().includes(person.address)).toBe(isOnStage);
    if (isOnStage) expect((await clientOf(userId).get('/me')).data.user.id).toBe(userId);
    if (!isSignedIn(person)) expect(await plainStorage()).not.toContain(person.address);
    for (const other of everyone.filter((each) => each !== person)) {
      expect(await plainStorage(other.user.id)).not.toContain(person.address);
    }
  }
}

test('in any order of events, each profile uses its own token and shows only its own data', async () => {
  const everyone = await people('Ana', 'Mama', 'Ivo');
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'add', 'restart'), fc.nat(2));

  async function holds(steps) {
    const late = [];
    await openApp();
    for (const [name, who] of [['add', 0], ['add', 1], ...steps]) {
      if (name === 'restart') await restartApp();
      else await act(async () => STEPS[name](everyone[who], late));
      await settle();
      await expectSealed(everyone);
    }
    late.forEach(({ release }) => release());
    await settle();
    await expectSealed(everyone);
    screen.unmount();
    phone.reset();
    await AsyncStorage.clear();
  }

  const sequences = fc.array(step, { minLength: 12, maxLength: 12 });
  await fc.assert(fc.asyncProperty(sequences, holds), { seed: 5, numRuns: 5, endOnFailure: true });
});
