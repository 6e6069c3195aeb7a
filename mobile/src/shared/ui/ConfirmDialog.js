import { Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useTexts } from '../i18n/translate';
import { texts } from '../texts';
import { radius, solid, space } from '../theme/palette';
import { PaperTheme } from '../theme/PaperTheme';
import { themedStyles } from '../theme/styles';
import { Button } from './Button';
import { Text } from './Text';

/**
 * A question with one action. Render it only while it is asked. The platform's modal holds it,
 * since that keeps the focus inside and answers Escape and Android's back button.
 */
export function ConfirmDialog(props) {
  const { title, detail, confirmLabel, cancelLabel, danger, onConfirm, onCancel } = props;
  const t = useTexts(texts);
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        {/* The first thing that can take the focus, so that a second Enter confirms nothing. */}
        <ScrollView tabIndex={-1} style={styles.dialog}>
          <PaperTheme>
            <Dialog.Title style={styles.title}>{title}</Dialog.Title>
            <Dialog.Content style={styles.content}>
              <Text>{detail}</Text>
              <Button
                testID="dialog-confirm"
                label={confirmLabel}
                danger={danger}
                onPress={onConfirm}
              />
              <Button
                testID="dialog-cancel"
                variant="outlined"
                label={cancelLabel ?? t('cancel')}
                onPress={onCancel}
              />
            </Dialog.Content>
          </PaperTheme>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.page,
    backgroundColor: solid.backdrop,
  },
  dialog: {
    flexGrow: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  content: { gap: space.m },
}));
