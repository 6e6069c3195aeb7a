import { TOGGLES } from '@utility-account/rules/messages.js';
import { useHome } from '../../entities/meter/hooks';
import { useOnline } from '../../shared/api/online';
import { NotificationService } from '../../shared/device/notifications';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Note } from '../../shared/ui/Note';
import { QueryView } from '../../shared/ui/states';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { Text } from '../../shared/ui/Text';
import { usePermission, useToggle } from './hooks';
import { texts } from './texts';

function Toggle({ name, stored }) {
  const t = useTexts(texts);
  const [value, setValue] = useToggle(name, stored);
  return (
    <SwitchRow
      testID={`toggle-${name}`}
      label={t(name)}
      detail={t(`${name}Detail`)}
      value={value}
      onChange={setValue}
      disabled={!useOnline()}
    />
  );
}

function PermissionHint() {
  const t = useTexts(texts);
  const { permission, allow } = usePermission();
  if (!permission || permission === 'granted') return null;
  return (
    <Note tone="warning" testID="permission-hint" text={t(permission)}>
      <Button variant="link" label={t(`${permission}Action`)} onPress={allow} />
    </Note>
  );
}

export function NotificationsCard() {
  const t = useTexts(texts);
  return (
    <Card title={t('notifications')}>
      <PermissionHint />
      <QueryView query={useHome()}>
        {({ prefs }) =>
          TOGGLES.map((name) => <Toggle key={name} name={name} stored={prefs[name]} />)
        }
      </QueryView>
      <Text variant="detail">
        {t(NotificationService.worksWhenClosed ? 'mayBeLate' : 'onlyWhileOpen')}
      </Text>
    </Card>
  );
}
