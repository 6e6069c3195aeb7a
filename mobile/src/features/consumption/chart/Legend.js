import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space } from '../../../shared/theme/palette';
import { Text } from '../../../shared/ui/Text';
import { isDrawn, pathOf } from './shapes';

const SWATCH = [[1, 11, 13, 1]];

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** A sample of each layer that is drawn and has a name in `names`. Stripes go over `barColor`. */
export function Legend({ layers, names, barColor }) {
  const listed = layers.filter((layer) => names[layer.name] && isDrawn(layer));
  if (listed.length === 0) return null;
  return (
    <View testID="chart-legend" style={styles.legend}>
      {listed.map(({ name, shape, paint }) => (
        <View key={name} style={styles.item}>
          <Svg aria-hidden width={12} height={14}>
            {shape === 'stripes' && <Path d={pathOf('bar', SWATCH)} fill={barColor} />}
            <Path d={pathOf(shape === 'block' ? 'bar' : shape, SWATCH)} {...paint} />
          </Svg>
          <Text variant="caption" style={styles.name}>
            {capitalised(names[name])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
