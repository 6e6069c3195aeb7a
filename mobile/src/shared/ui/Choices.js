import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Radio buttons over `options`: `{ value, label, detail, testID }`. */
export function Choices({ options, value, onChange, label, disabled }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.choice}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              tone={isChosen ? 'info' : undefined}
            />
            <View style={styles.words}>
              <Text>{option.label}</Text>
              {option.detail ? <Text variant="detail">{option.detail}</Text> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: { flex: 1 },
});
