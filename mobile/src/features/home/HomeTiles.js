import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../shared/i18n/translate';
import { Tile, Tiles } from '../../shared/ui/Tile';
import { texts } from './texts';

const TILES = [
  { route: 'LinkMeter', text: 'linkMeter', icon: 'add-circle-outline', color: 'blue' },
  { route: 'AllMeters', text: 'allMeters', icon: 'stats-chart', color: 'green' },
  { route: 'SolarProject', text: 'solar', icon: 'sunny', color: 'amber' },
  { route: 'ChangeAddress', text: 'changeAddress', icon: 'home', color: 'slate' },
];

export function HomeTiles() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <Tiles>
      {TILES.map(({ route, text, ...look }) => (
        <Tile
          key={route}
          testID={`tile-${text}`}
          title={t(text)}
          detail={t(`${text}Detail`)}
          onPress={() => navigation.navigate(route)}
          {...look}
        />
      ))}
    </Tiles>
  );
}
