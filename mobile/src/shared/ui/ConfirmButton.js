import { useState } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

/** An outlined button that asks its `question`, `{ title, detail }`, before `onConfirm`. */
export function ConfirmButton({ question, onConfirm, label, danger, ...props }) {
  const [isAsked, setIsAsked] = useState(false);
  function confirm() {
    setIsAsked(false);
    onConfirm();
  }
  return (
    <>
      <Button
        variant="outlined"
        label={label}
        danger={danger}
        onPress={() => setIsAsked(true)}
        {...props}
      />
      {isAsked && (
        <ConfirmDialog
          {...question}
          confirmLabel={label}
          danger={danger}
          onConfirm={confirm}
          onCancel={() => setIsAsked(false)}
        />
      )}
    </>
  );
}
