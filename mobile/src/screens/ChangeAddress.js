import { useHome } from '../entities/meter/hooks';
import { AddressChange } from '../features/requests/AddressChange';
import { texts } from '../features/requests/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function ChangeAddress() {
  const t = useTexts(texts);
  return (
    <Page title={t('changeAddress')}>
      <QueryView query={useHome()}>{({ meters }) => <AddressChange meters={meters} />}</QueryView>
    </Page>
  );
}
