import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { radius } from '../../shared/theme/palette';
import { IconButton } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { texts } from './texts';

/** Uncached, so that no picture of an identity card outlives its file. */
const Preview = ({ uri }) => (
  <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={styles.preview} />
);

export function AttachmentRow({ file, disabled, onRemove }) {
  const t = useTexts(texts);
  const name = file.name ?? t('photo');
  return (
    <ListRow
      testID="attachment"
      icon="document-text"
      leading={file.mimeType?.startsWith('image/') ? <Preview uri={file.uri} /> : undefined}
      title={name}
      titleStyle={styles.name}
      trailing={
        <IconButton
          icon="close"
          label={t('remove', { name })}
          disabled={disabled}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  preview: { width: 50, height: 50, borderRadius: radius.s },
  name: { fontSize: 14 },
});
