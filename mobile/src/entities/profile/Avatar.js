import { StyleSheet, View } from 'react-native';
import { profileColors, radius, solid } from '../../shared/theme/palette';
import { Text } from '../../shared/ui/Text';
import { initialsOf } from './names';

/** A profile's initials on its own colour. */
export function Avatar({ profile, size = 50 }) {
  const backgroundColor = profileColors[profile.color % profileColors.length];
  return (
    <View aria-hidden style={[styles.round, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ color: solid.ink, fontSize: size * 0.38 }}
      >
        {initialsOf(profile)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
