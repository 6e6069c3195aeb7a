import { View } from 'react-native';
import { radius, space } from '../theme/palette';
import { themedStyles } from '../theme/styles';
import { Text } from './Text';

export const cardStyle = (colors) => ({
  padding: space.l,
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.card,
  boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)',
});

export function Card({ title, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title && <Text variant="section">{title}</Text>}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ card: { ...cardStyle(colors), gap: space.m } }));
