import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, solid, space } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEAST_WIDTH = 130;

/** Lays tiles out two to a row, or one when the text is large. */
export const Tiles = ({ children }) => <View style={styles.tiles}>{children}</View>;

/** A solid action with an icon, a title and one line. `color` names one of `solid`. */
export function Tile({ icon, title, detail, color = 'blue', onPress, ...props }) {
  const { fontScale } = useWindowDimensions();
  const look = { backgroundColor: solid[color], minWidth: LEAST_WIDTH * Math.min(fontScale, 2) };
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, look]} {...props}>
      <Icon name={icon} size={24} color={solid.ink} />
      <Text variant="strong" center style={styles.words}>
        {title}
      </Text>
      <Text variant="caption" center style={styles.words}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 4,
    paddingVertical: space.m,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
  },
  words: { color: solid.ink },
});
