import { SignUpStep } from '../entities/account/SignUpStep';
import { RegisterForm } from '../features/auth/RegisterForm';
import { texts } from '../features/auth/texts';
import { useTexts } from '../shared/i18n/translate';
import { Heading } from '../shared/ui/Heading';
import { Page } from '../shared/ui/Page';

export function Register() {
  const t = useTexts(texts);
  return (
    <Page>
      <SignUpStep step={1} />
      <Heading title={t('registerTitle')} subtitle={t('registerDetail')} />
      <RegisterForm />
    </Page>
  );
}
