import { describeError } from '../../shared/api/errors';
import { useOnline } from '../../shared/api/online';
import { useTexts } from '../../shared/i18n/translate';
import { texts as sharedTexts } from '../../shared/texts';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';

/** A button for what only the server has: disabled offline, and a retry under its `error`. */
export function FetchButton({ label, error, busy, ...props }) {
  const t = useTexts(sharedTexts);
  const hasFailed = Boolean(error) && !busy;
  return (
    <>
      {hasFailed && <Note tone="bad" text={describeError(error)} />}
      <Button
        variant="outlined"
        label={hasFailed ? t('retry') : label}
        busy={busy}
        disabled={!useOnline()}
        {...props}
      />
    </>
  );
}
