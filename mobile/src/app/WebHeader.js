import { View } from 'react-native';
import { useTexts } from '../shared/i18n/translate';
import { texts } from '../shared/texts';
import { space, TOUCH_TARGET } from '../shared/theme/palette';
import { themedStyles } from '../shared/theme/styles';
import { IconButton } from '../shared/ui/Button';
import { Text } from '../shared/ui/Text';

/** What a phone's own header shows, from the same options. */
export function WebHeader({ title, headerTitleStyle, headerLeft, headerRight, onBack }) {
  const t = useTexts(texts);
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton testID="back" icon="arrow-back" label={t('back')} onPress={onBack} />
      ) : (
        headerLeft?.()
      )}
      {title ? (
        <Text role="heading" numberOfLines={1} style={[headerTitleStyle, styles.title]}>
          {title}
        </Text>
      ) : null}
      {headerRight?.()}
    </View>
  );
}

const BUTTON_ROOM = TOUCH_TARGET + 2 * space.s;

const useStyles = themedStyles((colors) => ({
  header: {
    height: 56,
    paddingHorizontal: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { position: 'absolute', left: BUTTON_ROOM, right: BUTTON_ROOM, textAlign: 'center' },
}));
