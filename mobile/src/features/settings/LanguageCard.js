import { chooseLanguage, useLanguageChoice } from '../../shared/i18n/language';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { Choices } from '../../shared/ui/Choices';
import { texts } from './texts';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'hr', label: 'Hrvatski', testID: 'language-hr' },
  { value: 'en', label: 'English', testID: 'language-en' },
];

export function LanguageCard() {
  const t = useTexts(texts);
  return (
    <Card title={t('language')}>
      <Choices
        label={t('language')}
        options={[{ value: null, label: t('deviceLanguage') }, ...LANGUAGES]}
        value={useLanguageChoice()}
        onChange={chooseLanguage}
      />
    </Card>
  );
}
