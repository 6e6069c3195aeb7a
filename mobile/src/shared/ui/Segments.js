import { View } from 'react-native';
import { PINNED_TEXT_SCALE, radius, TOUCH_TARGET } from '../theme/palette';
import { themedStyles } from '../theme/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A segmented control over `options`: `{ value, label, testID }`. It wraps before it clips. */
export function Segments({ options, value, onChange, label }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              style={[styles.label, isChosen && styles.chosenLabel]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.tones.neutral.ground,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.accent },
  label: { fontSize: 13, color: colors.tones.neutral.ink },
  chosenLabel: { color: colors.onAccent },
}));
