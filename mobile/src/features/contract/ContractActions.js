import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../shared/i18n/translate';
import { Tile, Tiles } from '../../shared/ui/Tile';
import { texts } from './texts';

const ACTIONS = [
  {
    name: 'changeDelivery',
    route: 'DeliveryMethod',
    testID: 'change-delivery',
    icon: 'mail-outline',
    color: 'blue',
  },
  {
    name: 'addGuest',
    route: 'Guests',
    testID: 'add-guest',
    icon: 'person-add-outline',
    color: 'green',
  },
  {
    name: 'transfer',
    route: 'TransferOwnership',
    testID: 'transfer-ownership',
    icon: 'swap-horizontal-outline',
    color: 'slate',
  },
];

export function ContractActions({ meterId }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <Tiles>
      {ACTIONS.map(({ name, route, ...look }) => (
        <Tile
          key={name}
          title={t(name)}
          detail={t(`${name}Detail`)}
          onPress={() => navigation.navigate(route, { meterId })}
          {...look}
        />
      ))}
    </Tiles>
  );
}
