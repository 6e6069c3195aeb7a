import { GestureArea } from '../../shared/device/GestureArea';
import { Scroll } from '../../shared/ui/Page';
import { Months } from './months/Months';
import { TimelineView } from './TimelineView';

export function ConsumptionTab({ meter }) {
  return (
    <GestureArea>
      <Scroll>
        <TimelineView meter={meter}>
          {(timeline) => <Months meter={meter} timeline={timeline} />}
        </TimelineView>
      </Scroll>
    </GestureArea>
  );
}
