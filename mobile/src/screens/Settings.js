import { View } from 'react-native';
import { LeaveButtons } from '../entities/profile/LeaveButtons';
import { AccountRows } from '../features/settings/AccountRows';
import { DeletionCard } from '../features/settings/DeletionCard';
import { LanguageCard } from '../features/settings/LanguageCard';
import { NotificationsCard } from '../features/settings/NotificationsCard';
import { AfterPaint } from '../shared/afterPaint';
import { useProfile } from '../shared/profiles/hooks';
import { Heading } from '../shared/ui/Heading';
import { Page } from '../shared/ui/Page';

export function Settings() {
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Page>
      <View testID="settings">
        <Heading title={profile.displayName} subtitle={profile.email} />
      </View>
      <NotificationsCard />
      <LanguageCard />
      <AfterPaint>
        <AccountRows />
        <LeaveButtons profile={profile} />
        <DeletionCard />
      </AfterPaint>
    </Page>
  );
}
