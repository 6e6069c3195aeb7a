import { formatAddress, joinAddress } from '@utility-account/rules/format.js';
import { useState } from 'react';
import { NeedsLinkCode } from '../../entities/code/linkCode';
import { LinkFirst } from '../../entities/meter/LinkFirst';
import { SupplierContact } from '../../entities/supplier/SupplierContact';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { AddressForm } from './AddressForm';
import { useRequests } from './hooks';
import { isOpen, RequestHistory } from './RequestHistory';
import { texts } from './texts';

const describe = (parts) => <Text>{formatAddress(joinAddress(parts))}</Text>;

function Changes({ requests, currentAddress, needsLinkCode }) {
  const t = useTexts(texts);
  const [wantsAnother, setWantsAnother] = useState(false);
  const changes = requests.filter(({ type }) => type === 'addressChange');
  return (
    <>
      {needsLinkCode ? (
        <NeedsLinkCode why={t('addressHidden')} />
      ) : (
        <ListRow
          icon="home"
          title={t('currentAddress')}
          detail={currentAddress ? formatAddress(currentAddress) : t('noAddress')}
        />
      )}
      <RequestHistory requests={changes} describe={describe}>
        {changes.some(isOpen) && !wantsAnother ? (
          <Button variant="link" label={t('another')} onPress={() => setWantsAnother(true)} />
        ) : (
          <AddressForm onSent={() => setWantsAnother(false)} />
        )}
      </RequestHistory>
      {needsLinkCode && <SupplierContact />}
    </>
  );
}

const Linked = () => <QueryView query={useRequests()}>{(data) => <Changes {...data} />}</QueryView>;

/** The address is the supplier's customer's, so it takes a meter of one's own to change it. */
export function AddressChange({ meters }) {
  const t = useTexts(texts);
  if (meters.some(({ role }) => role === 'holder')) return <Linked />;
  return <LinkFirst icon="home-outline" title={t('linkFirst')} detail={t('linkFirstDetail')} />;
}
