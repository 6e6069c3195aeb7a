import { useTexts } from '../../shared/i18n/translate';
import { EmptyState, QueryView } from '../../shared/ui/states';
import { useTimeline } from './hooks';
import { texts } from './texts';

/** Renders `children(timeline)`, or the loading, failed or empty state of a meter's consumption. */
export function TimelineView({ meter, children }) {
  const t = useTexts(texts);
  const query = useTimeline(meter);
  if (query.data?.entries.size === 0) {
    return <EmptyState icon="bar-chart-outline" title={t('empty')} detail={t('emptyDetail')} />;
  }
  return <QueryView query={query}>{children}</QueryView>;
}
