import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { IconButton } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { texts } from './texts';

/** One of the slip's fields: `name` is its text's key. `isCopyable` gives it a copy button. */
export function SlipField({ name, value, isCopyable }) {
  const t = useTexts(texts);
  const toast = useToast();

  async function copy() {
    const isCopied = await setStringAsync(value).catch(() => false);
    if (isCopied) toast(t(`${name}Copied`));
    else toast(t('notCopied'), { tone: 'bad' });
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <Text variant="detail">{t(name)}</Text>
        <Text variant="strong" figures selectable>
          {value}
        </Text>
      </View>
      {isCopyable && (
        <IconButton
          testID={`copy-${name}`}
          icon="copy-outline"
          label={t(`${name}Copy`)}
          onPress={copy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
