import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { useTexts } from '../i18n/translate';
import { useStage } from '../profiles/hooks';
import { texts } from '../texts';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DiscardDialog({ onDiscard, onKeep }) {
  const t = useTexts(texts);
  return (
    <ConfirmDialog
      title={t('discardTitle')}
      detail={t('discardDetail')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      danger
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

/** Asks before going back, or switching profile, would throw away what was typed. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const { drafts } = useStage();
  const id = useId();
  const [action, setAction] = useState(null);
  usePreventRemove(when, ({ data }) => setAction(data.action));
  useEffect(() => {
    if (when) drafts.add(id);
    return () => drafts.delete(id);
  }, [drafts, id, when]);

  if (!action) return null;
  return (
    <DiscardDialog
      onDiscard={() => (setAction(null), navigation.dispatch(action))}
      onKeep={() => setAction(null)}
    />
  );
}
