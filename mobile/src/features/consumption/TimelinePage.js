import { placeOf, useKindName } from '../../entities/meter/describe';
import { useMeter } from '../../entities/meter/hooks';
import { GestureArea } from '../../shared/device/GestureArea';
import { Page, Scroll } from '../../shared/ui/Page';
import { QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { TimelineView } from './TimelineView';

/** A page about one meter's consumption: which meter it is, then `Content` with its timeline. */
export function TimelinePage({ meterId, Content }) {
  const kindName = useKindName();
  return (
    <Page scroll={false}>
      <QueryView query={useMeter(meterId)}>
        {(meter) => (
          <GestureArea>
            <Scroll>
              <Text variant="label">{placeOf(meter, kindName)}</Text>
              <TimelineView meter={meter}>
                {(timeline) => <Content meter={meter} timeline={timeline} />}
              </TimelineView>
            </Scroll>
          </GestureArea>
        )}
      </QueryView>
    </Page>
  );
}
