import { useTexts } from '../../shared/i18n/translate';
import { ListRow } from '../../shared/ui/ListRow';
import { KIND_LOOKS } from './describe';
import { texts } from './texts';

/** A meter by its icon, address, kind and code. Other props go to the ListRow. */
export function MeterRow({ meter, ...props }) {
  const t = useTexts(texts);
  return (
    <ListRow
      {...KIND_LOOKS[meter.kind]}
      title={meter.address}
      detail={`${t(meter.kind)} • ${meter.code}`}
      {...props}
    />
  );
}
