import { View } from 'react-native';
import { isTextLarge } from '../device/textSize';
import { layout } from '../theme/layout';
import { space } from '../theme/palette';
import { themedStyles } from '../theme/styles';
import { cardStyle } from './Card';
import { Icon, RoundIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A bordered row: a round `icon` (or any `leading`), `title` with any `status` beside it, `detail`
 * and children, then `trailing`, or an arrow if it can be pressed.
 */
export function ListRow(props) {
  const { icon, tone, leading, title, titleStyle, status, detail, trailing, children, ...rest } =
    props;
  const styles = useStyles();
  const Frame = rest.onPress ? Touchable : View;
  const name = (
    <Text variant="strong" style={titleStyle}>
      {title}
    </Text>
  );
  return (
    <Frame {...rest} style={[styles.row, rest.style]}>
      {leading ?? (icon && !isTextLarge() && <RoundIcon name={icon} tone={tone} />)}
      <View style={styles.words}>
        {status ? (
          <View style={layout.spread}>
            {name}
            {status}
          </View>
        ) : (
          name
        )}
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {trailing === undefined && rest.onPress ? (
        <Icon name="chevron-forward" size={18} />
      ) : (
        trailing
      )}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...cardStyle(colors),
    padding: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: { flex: 1, gap: 2 },
}));
