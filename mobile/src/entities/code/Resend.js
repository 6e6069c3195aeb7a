import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeError } from '../../shared/api/errors';
import { useOnline } from '../../shared/api/online';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { attemptParams } from './attempt';
import { texts } from './texts';

/** Reads the clock at each tick, since timers stand still while the person is in their mail. */
function Countdown({ until, children }) {
  const t = useTexts(texts);
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((until - now) / 1000);
  const isOver = seconds <= 0;

  useEffect(() => {
    if (isOver) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isOver]);

  if (isOver) return children;
  return (
    <Text testID="resend-countdown" variant="detail" center figures>
      {t('resendIn', { seconds })}
    </Text>
  );
}

/** Counts down to the button that calls `send({ attemptId })` for a new code. */
export function Resend({ send, onSent }) {
  const t = useTexts(texts);
  const toast = useToast();
  const navigation = useNavigation();
  const { attemptId, email, resendAt } = useRoute().params;
  const isOnline = useOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => send({ attemptId }),
    onSuccess(answer) {
      navigation.setParams(attemptParams(answer, email));
      toast(t('resent'));
      onSent?.();
    },
  });
  return (
    <>
      {error && <Note tone="bad" text={describeError(error)} />}
      <Countdown key={resendAt} until={resendAt}>
        <Button
          testID="resend"
          variant="link"
          icon="refresh"
          label={t('resend')}
          busy={isPending}
          disabled={!isOnline}
          onPress={mutate}
        />
      </Countdown>
    </>
  );
}
