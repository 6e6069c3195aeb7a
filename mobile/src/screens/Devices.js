import { DeviceList } from '../features/security/DeviceList';
import { texts } from '../features/security/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function Devices() {
  const t = useTexts(texts);
  return (
    <Page title={t('devices')}>
      <DeviceList />
    </Page>
  );
}
