import { plusAddress } from '@utility-account/rules/emails.js';
import { email, normalizeEmail } from '@utility-account/rules/schemas/fields.js';
import { useTexts } from '../../shared/i18n/translate';
import { useProfiles } from '../../shared/profiles/hooks';
import { profileName, signedInProfiles } from '../../shared/profiles/store';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';
import { texts } from './texts';

// The server never says that an address is taken, but this phone knows its own profiles.

/** A profile that is not signed in may have been deleted since, so only the note warns of it. */
export const ownAddress = () =>
  email().test(
    'own',
    { en: 'Each profile needs its own address', hr: 'Svaki profil treba svoju adresu' },
    (value) => !signedInProfiles().some((profile) => profile.email === value),
  );

/** Offers a plus address when the form's e-mail is that of a profile on this phone. */
export function AddressInUse({ form }) {
  const t = useTexts(texts);
  const profiles = useProfiles();
  const owner = profiles.find((profile) => profile.email === normalizeEmail(form.values.email));
  if (!owner) return null;

  const taken = profiles.map((profile) => profile.email);
  const offered = plusAddress(owner.email, form.values.fullName ?? '', taken);
  return (
    <Note tone="warning" role="alert" text={t('addressInUse', { name: profileName(owner) })}>
      <Button
        testID="plus-address"
        variant="outlined"
        label={t('useAddress', { email: offered })}
        onPress={() => form.setValue('email', offered)}
      />
    </Note>
  );
}
