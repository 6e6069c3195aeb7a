import { DeviceList } from '../features/security/DeviceList';
import { Page } from '../shared/ui/Page';

export function Devices() {
  return (
    <Page>
      <DeviceList />
    </Page>
  );
}
