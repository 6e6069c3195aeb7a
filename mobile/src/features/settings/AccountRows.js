import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../shared/i18n/translate';
import { ListRow } from '../../shared/ui/ListRow';
import { texts } from './texts';

const ROWS = [
  { name: 'changePassword', route: 'ChangePassword', icon: 'key-outline' },
  { name: 'changeEmail', route: 'ChangeEmail', icon: 'at-outline' },
  { name: 'devices', route: 'Devices', icon: 'phone-portrait-outline' },
];

export function AccountRows() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return ROWS.map(({ name, route, icon }) => (
    <ListRow key={name} icon={icon} title={t(name)} onPress={() => navigation.navigate(route)} />
  ));
}
