import { useEffect } from 'react';
import { NotificationService } from '../../shared/device/notifications';
import { useToast } from '../../shared/ui/Toast';
import { openNotice } from './start';

/** Shows as a toast each notice that the system does not show itself. */
export function useNoticeToasts() {
  const toast = useToast();
  useEffect(
    () =>
      NotificationService.onReceive((notice, { isShown }) => {
        if (isShown) return;
        const onPress = () => openNotice(notice);
        toast(`${notice.title}\n${notice.body}`, { tone: 'info', onPress });
      }),
    [toast],
  );
}
