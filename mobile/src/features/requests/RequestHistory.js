import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Note } from '../../shared/ui/Note';
import { StatusCard } from '../../shared/ui/StatusCard';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

const TONES = { submitted: 'info', inReview: 'warning', completed: 'good', rejected: 'bad' };

export const isOpen = ({ closedAt }) => closedAt === null;

function RequestCard({ request, children }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { createdAt, state, note } = request;
  return (
    <StatusCard
      testID="request"
      title={format.dayOf(createdAt)}
      status={t(state)}
      tone={TONES[state]}
    >
      {children}
      {note ? <Note tone="neutral" text={t('note', { note })} /> : null}
      {isOpen(request) && <Text variant="detail">{t('waiting')}</Text>}
    </StatusCard>
  );
}

/** The newest request above the children, and earlier ones below. `describe` renders a payload. */
export function RequestHistory({ requests, describe, children }) {
  const t = useTexts(texts);
  const [newest, ...earlier] = requests.map((request) => (
    <RequestCard key={request.id} request={request}>
      {describe(request.payload)}
    </RequestCard>
  ));
  return (
    <>
      {newest}
      {children}
      {earlier.length > 0 && <Text variant="section">{t('earlier')}</Text>}
      {earlier}
    </>
  );
}
