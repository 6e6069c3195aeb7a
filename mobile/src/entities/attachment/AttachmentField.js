import { StyleSheet, View } from 'react-native';
import { Field } from '../../shared/form/Field';
import { useLanguage } from '../../shared/i18n/language';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';
import { AttachmentRow } from './AttachmentRow';
import { texts } from './texts';
import { useAttachments } from './useAttachments';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  photos: 'image-outline',
  files: 'document-attach-outline',
};

/** The files of a `useForm`, as many and of such types as `slot` takes. */
export function AttachmentField({ form, slot, label, hint }) {
  const t = useTexts(texts);
  const language = useLanguage();
  const { files, hasRoom, problem, failedSource, pick, remove } = useAttachments(form, slot);
  return (
    <Field label={label} hint={hint} error={form.errorOf(slot.field)}>
      {files.map((file) => (
        <AttachmentRow
          key={file.uri}
          file={file}
          disabled={form.isBusy}
          onRemove={() => remove(file)}
        />
      ))}
      {problem && <Note tone="bad" text={problem[language]} />}
      {failedSource && <Note tone="bad" text={t(`${failedSource}Failed`)} />}
      {hasRoom && (
        <View style={styles.sources}>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              testID={`attach-${source}`}
              variant={failedSource && source === 'files' ? 'filled' : 'outlined'}
              icon={icon}
              label={t(source)}
              disabled={form.isBusy}
              onPress={() => pick(source)}
              style={styles.source}
            />
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  source: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.s },
});
