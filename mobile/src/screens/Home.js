import { useLayoutEffect } from 'react';
import { useHome } from '../entities/meter/hooks';
import { ProfileButton } from '../entities/profile/ProfileButton';
import { MeterTrend } from '../features/consumption/MeterTrend';
import { HeaderActions } from '../features/home/HeaderActions';
import { Overview } from '../features/home/Overview';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

const HEADER = {
  headerTitle: () => null,
  headerLeft: () => <ProfileButton withName />,
  headerRight: () => <HeaderActions />,
};

export function Home({ navigation }) {
  useLayoutEffect(() => navigation.setOptions(HEADER), [navigation]);
  return (
    <Page scroll={false}>
      <QueryView query={useHome()}>
        {(home) => <Overview home={home} Trend={MeterTrend} />}
      </QueryView>
    </Page>
  );
}
