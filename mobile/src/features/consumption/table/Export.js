import { consumptionCsv } from '@utility-account/rules/consumption/csv.js';
import { LANGUAGES } from '@utility-account/rules/languages.js';
import { View } from 'react-native';
import { useLanguage } from '../../../shared/i18n/language';
import { translator, useTexts } from '../../../shared/i18n/translate';
import { useShareFile } from '../../../shared/profiles/calls';
import { Button } from '../../../shared/ui/Button';
import { Note } from '../../../shared/ui/Note';
import { texts } from './texts';

/** Shares the table as CSV. The computer that opens it may not speak the phone's language. */
export function Export({ meter, slots }) {
  const t = useTexts(texts);
  const own = useLanguage();
  const other = LANGUAGES.find((language) => language !== own);
  const sharing = useShareFile((client, language) => ({
    name: `${translator(texts, language)('fileName')}-${meter.code}.csv`,
    mimeType: 'text/csv',
    content: consumptionCsv(slots, meter.unit, language),
  }));
  return (
    <View>
      <Button
        testID="export-csv"
        icon="share-outline"
        label={t('export')}
        onPress={() => sharing.mutate(own)}
      />
      <Button
        testID="export-csv-other"
        variant="link"
        label={t('exportOther')}
        onPress={() => sharing.mutate(other)}
      />
      {sharing.isError && <Note tone="bad" text={t('exportFailed')} />}
    </View>
  );
}
