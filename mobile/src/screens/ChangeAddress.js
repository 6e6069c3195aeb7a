import { useHome } from '../entities/meter/hooks';
import { AddressChange } from '../features/requests/AddressChange';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function ChangeAddress() {
  return (
    <Page>
      <QueryView query={useHome()}>{({ meters }) => <AddressChange meters={meters} />}</QueryView>
    </Page>
  );
}
