import { formatDay } from '@utility-account/rules/format.js';
import { parseTypedDay } from '@utility-account/rules/typedDay.js';
import { useState } from 'react';
import { TextField } from '../../shared/form/TextField';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { texts } from './texts';

/** A date as people write it. The form gets 'YYYY-MM-DD', and the hint says how it was read. */
export function DayField({ form, name, ...props }) {
  const t = useTexts(texts);
  const format = useFormat();
  const today = useToday();
  const [text, setText] = useState('');
  const day = parseTypedDay(text, today);
  return (
    <TextField
      {...props}
      form={form}
      name={name}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        form.setValue(name, parseTypedDay(typed, today) ?? typed);
      }}
      hint={day ? format.day(day) : t('dayHint', { day: formatDay(today, 'hr') })}
      keyboardType="numbers-and-punctuation"
    />
  );
}
