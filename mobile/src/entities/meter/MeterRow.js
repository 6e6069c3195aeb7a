import { formatAddress } from '@utility-account/rules/format.js';
import { ListRow } from '../../shared/ui/ListRow';
import { KIND_LOOKS, labelOf, useKindName } from './describe';

/** A meter by its icon, address, kind and code. Other props go to the ListRow. */
export function MeterRow({ meter, ...props }) {
  const kindName = useKindName();
  return (
    <ListRow
      {...KIND_LOOKS[meter.kind]}
      title={formatAddress(meter.address)}
      detail={labelOf(meter, kindName)}
      {...props}
    />
  );
}
