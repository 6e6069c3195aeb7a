import { unitSign } from '@utility-account/rules/format.js';
import { parseMeterValue } from '@utility-account/rules/meterValue.js';
import { registersOf } from '@utility-account/rules/readings.js';
import { StyleSheet } from 'react-native';
import { TextField } from '../../shared/form/TextField';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { Text } from '../../shared/ui/Text';
import { useRegisterWords } from './registers';
import { texts } from './texts';

function RegisterField({ form, meter, name, last, next }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { label, amount } = useRegisterWords(meter);
  const typed = form.values[name];
  const { value } = parseMeterValue(typed, { kind: meter.kind, previous: last?.[name] });
  const hasMarks = value !== undefined && /\D/.test(typed.trim());
  return (
    <TextField
      form={form}
      name={name}
      next={next}
      testID={`reading-${name}`}
      label={label(name)}
      hint={hasMarks ? t('readAs', { value: amount(value) }) : undefined}
      inputMode="decimal"
      autoComplete="off"
      trailing={
        <Text tone="muted" style={styles.unit}>
          {unitSign(meter.unit)}
        </Text>
      }
    >
      <Text variant="detail">
        {last
          ? t('previous', { value: amount(last[name]), day: format.day(last.day) })
          : t('noPrevious')}
      </Text>
    </TextField>
  );
}

/** A field for each register of the meter, with its value in `previous`, from `lastAccepted`. */
export const RegisterFields = ({ form, meter, previous }) =>
  registersOf(meter).map((name, index, names) => (
    <RegisterField
      key={name}
      form={form}
      meter={meter}
      name={name}
      last={previous[name]}
      next={names[index + 1]}
    />
  ));

const styles = StyleSheet.create({ unit: { paddingRight: space.m } });
