import { StyleSheet } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { space, TOUCH_TARGET } from '../../shared/theme/palette';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { texts } from './texts';

export function InactiveToggle({ count, isOpen, onChange }) {
  const t = useTexts(texts);
  return (
    <Touchable
      testID="inactive-toggle"
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      style={styles.toggle}
    >
      <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={18} />
      <Text variant="strong" tone="muted" style={styles.label}>
        {t('inactive', { number: count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { flex: 1 },
});
