import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object } from 'yup';
import { EmailField } from '../../entities/account/EmailField';
import { attemptParams } from '../../entities/code/attempt';
import { CodeForm } from '../../entities/code/CodeForm';
import { CodeHeading } from '../../entities/code/CodeHeading';
import { ReminderNote } from '../../entities/code/ReminderNote';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { useAddProfile } from '../../shared/profiles/useAddProfile';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { resend, verify } from './api';
import { AddressInUse, ownAddress } from './ownAddress';
import { texts } from './texts';

const correctionSchema = object({ email: ownAddress() });

/** Moves the same attempt to another address, so that nothing else is typed again. */
function Correction({ attemptId, email, onDone }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const form = useForm({
    schema: correctionSchema,
    initialValues: { email },
    async onSubmit(right) {
      if (right.email !== email) {
        navigation.setParams(attemptParams(await resend({ attemptId, ...right }), right.email));
      }
      onDone();
    },
  });
  return (
    <Card>
      <EmailField testID="right-address" form={form} label={t('rightAddress')} autoFocus>
        <AddressInUse form={form} />
      </EmailField>
      <Submit testID="right-address-submit" form={form} label={t('sendCode')} anonymous />
      <Button variant="link" label={t('cancel')} onPress={onDone} />
    </Card>
  );
}

export function VerifyForm({ attemptId, email }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const addProfile = useAddProfile();

  async function finishRegistering(entered) {
    const session = await verify(entered).catch((error) => {
      // A first try may have made the account, although its answer was lost.
      if (error.code === 'attempt_gone') error.fields = { code: t('maybeDone') };
      throw error;
    });
    // A guest came to follow someone else's meter, and has none to link.
    const above = session.isGuest ? [] : [{ name: 'LinkMeter', params: { isSignUp: true } }];
    await addProfile(session, above);
  }

  if (isCorrecting) {
    return (
      <>
        <CodeHeading email={email} />
        <Correction attemptId={attemptId} email={email} onDone={() => setIsCorrecting(false)} />
      </>
    );
  }
  return (
    <>
      <CodeHeading email={email}>
        <Button
          testID="wrong-address"
          variant="link"
          label={t('wrongAddress')}
          onPress={() => setIsCorrecting(true)}
        />
      </CodeHeading>
      <CodeForm confirm={finishRegistering} resend={resend} anonymous />
      <ReminderNote>
        <Button
          testID="sign-in-instead"
          variant="link"
          label={t('signIn')}
          onPress={() => navigation.popTo('SignIn', { email })}
        />
      </ReminderNote>
    </>
  );
}
