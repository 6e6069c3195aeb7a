import { describeError } from '../api/errors';
import { useOnline } from '../api/online';
import { useTexts } from '../i18n/translate';
import { texts } from '../texts';
import { Button } from './Button';
import { Note } from './Note';

/** A button for what only the server has: disabled offline, and a retry under its `error`. */
export function FetchButton({ label, error, busy, ...props }) {
  const t = useTexts(texts);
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
