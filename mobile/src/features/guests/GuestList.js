import { MAX_GUESTS } from '@utility-account/rules/guests.js';
import { canChange } from '../../entities/meter/describe';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Note } from '../../shared/ui/Note';
import { QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { GuestRow } from './GuestRow';
import { useGuests } from './hooks';
import { InviteForm } from './InviteForm';
import { texts } from './texts';

function OwnGuests({ meterId }) {
  const t = useTexts(texts);
  return (
    <QueryView query={useGuests(meterId)}>
      {(guests) => (
        <>
          <Text testID="guests" variant="section">
            {guests.length > 0 ? t('tally', { taken: guests.length, most: MAX_GUESTS }) : t('none')}
          </Text>
          {guests.map((guest) => (
            <GuestRow key={guest.id} meterId={meterId} guest={guest} />
          ))}
          {guests.length < MAX_GUESTS ? (
            <InviteForm meterId={meterId} />
          ) : (
            <Note text={t('full')} />
          )}
        </>
      )}
    </QueryView>
  );
}

export function GuestList({ meter }) {
  const t = useTexts(texts);
  return canChange(meter, useToday()) ? (
    <OwnGuests meterId={meter.id} />
  ) : (
    <Note text={t('closed')} />
  );
}
