import { TimelinePage } from '../features/consumption/TimelinePage';
import { Years } from '../features/consumption/years/Years';
import { texts } from '../features/consumption/years/texts';
import { useTexts } from '../shared/i18n/translate';

export function ConsumptionYears({ route: { params } }) {
  const t = useTexts(texts);
  return <TimelinePage title={t('title')} meterId={params.meterId} Content={Years} />;
}
