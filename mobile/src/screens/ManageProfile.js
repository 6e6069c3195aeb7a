import { LeaveButtons } from '../entities/profile/LeaveButtons';
import { NicknameForm } from '../features/profiles/NicknameForm';
import { useProfiles } from '../shared/profiles/hooks';
import { Heading } from '../shared/ui/Heading';
import { Page } from '../shared/ui/Page';

export function ManageProfile({ route, navigation }) {
  const profile = useProfiles().find(({ userId }) => userId === route.params.userId);
  const back = () => navigation.goBack();
  return (
    <Page refreshes={false}>
      {profile && (
        <>
          <Heading
            title={profile.displayName}
            subtitle={`${profile.email}\nOIB ${profile.maskedOib}`}
          />
          <NicknameForm profile={profile} onSaved={back} />
          <LeaveButtons profile={profile} onLeave={back} />
        </>
      )}
    </Page>
  );
}
