import { StyleSheet } from 'react-native';
import { space } from './palette';

export const layout = StyleSheet.create({
  /** Two things at the ends of a row, or one under the other when both are long. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
    rowGap: 2,
  },
  /** What stands in place of a screen's content. */
  notice: { alignItems: 'center', gap: space.m, padding: space.xl },
});
