import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';
import { texts } from './texts';

export function HaveLinkCode() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <Button
      testID="have-link-code"
      variant="link"
      icon="key-outline"
      label={t('haveLinkCode')}
      onPress={() => navigation.push('LinkMeter', { byCode: true })}
    />
  );
}

/** Says `why` only the back office can prove who someone is, and leads to its code. */
export function NeedsLinkCode({ why }) {
  const t = useTexts(texts);
  return (
    <Note testID="needs-link-code" text={`${why} ${t('askForLinkCode')}`}>
      <HaveLinkCode />
    </Note>
  );
}
