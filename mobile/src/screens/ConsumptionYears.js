import { TimelinePage } from '../features/consumption/TimelinePage';
import { Years } from '../features/consumption/years/Years';

export function ConsumptionYears({ route: { params } }) {
  return <TimelinePage meterId={params.meterId} Content={Years} />;
}
