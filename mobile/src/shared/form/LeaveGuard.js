import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTexts } from '../i18n/translate';
import { texts } from '../texts';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before going back would throw away what was typed. */
export function LeaveGuard({ when }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const [action, setAction] = useState(null);
  usePreventRemove(when, ({ data }) => setAction(data.action));
  if (!action) return null;
  return (
    <ConfirmDialog
      title={t('discardTitle')}
      detail={t('discardDetail')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      danger
      onConfirm={() => (setAction(null), navigation.dispatch(action))}
      onCancel={() => setAction(null)}
    />
  );
}
