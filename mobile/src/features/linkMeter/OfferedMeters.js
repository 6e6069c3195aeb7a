import { useNavigation } from '@react-navigation/native';
import { MeterRow } from '../../entities/meter/MeterRow';
import { describeError } from '../../shared/api/errors';
import { useOnline } from '../../shared/api/online';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Icon } from '../../shared/ui/Icon';
import { Note } from '../../shared/ui/Note';
import { EmptyState } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { useLinkOffered, useOfferedMeters } from './hooks';
import { texts } from './texts';

/** A proven customer's other meters, to link all at once or one by one. Nothing if there are none. */
export function OfferedMeters() {
  const t = useTexts(texts);
  const isOnline = useOnline();
  const offered = useOfferedMeters();
  const { mutate, isPending, error } = useLinkOffered(offered);
  if (offered.length === 0) return null;

  const link = (meters) => mutate({ ids: meters.map(({ id }) => id) });
  return (
    <>
      <Text variant="section">{t('offered')}</Text>
      {offered.map((meter) => (
        <MeterRow
          key={meter.id}
          testID="offered-meter"
          meter={meter}
          aria-label={t('linkOne', meter)}
          trailing={<Icon name="add-circle-outline" tone="info" size={26} />}
          disabled={isPending || !isOnline}
          onPress={() => link([meter])}
        >
          {meter.state === 'inactive' && <Text variant="detail">{t('inactive')}</Text>}
        </MeterRow>
      ))}
      {error && <Note tone="bad" text={describeError(error)} />}
      <Button
        testID="link-offered"
        label={offered.length > 1 ? t('linkAll', { number: offered.length }) : t('linkOffered')}
        busy={isPending}
        disabled={!isOnline}
        onPress={() => link(offered)}
      />
    </>
  );
}

/** What follows a link when there are more to make. */
export function Offer() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon="checkmark" tone="good" title={t('linked')} />
      <OfferedMeters />
      <Button
        testID="not-now"
        variant="outlined"
        label={t('notNow')}
        onPress={() => navigation.popTo('Home')}
      />
    </>
  );
}
