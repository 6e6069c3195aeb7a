import { jumpedRegisters, lastAccepted, lowerRegisters } from '@utility-account/rules/readings.js';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { useRegisterWords } from './registers';
import { texts } from './texts';

/** `ask('lower' | 'jump', sentences)` resolves to the person's answer. */
function useQuestion() {
  const t = useTexts(texts);
  const [open, setOpen] = useState(null);
  const ask = (about, sentences) =>
    new Promise((resolve) => setOpen({ about, sentences, resolve })).finally(() => setOpen(null));
  const dialog = open && (
    <ConfirmDialog
      title={t(`${open.about}Title`)}
      detail={[...open.sentences, t(`${open.about}Outcome`)].join('\n\n')}
      confirmLabel={t(`${open.about}Confirm`)}
      cancelLabel={t('correct')}
      onConfirm={() => open.resolve(true)}
      onCancel={() => open.resolve(false)}
    />
  );
  return { ask, dialog };
}

/**
 * `sendChecked(values, day, send)` calls `send` with the values read on that day, after asking
 * about any that fell or jumped. Render `dialog` in the form.
 */
export function useReadingCheck(meter, { readings, consumption: { entries } }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { label, amount } = useRegisterWords(meter);
  const { ask, dialog } = useQuestion();

  function doubtsAbout(values, day) {
    const previous = lastAccepted(readings, day);
    const sentence = (text) => (name) =>
      t(text, {
        register: label(name),
        value: amount(values[name]),
        previous: amount(previous[name][name]),
        rise: amount(values[name] - previous[name][name]),
        day: format.day(previous[name].day),
      });
    return {
      lower: lowerRegisters(values, previous).map(sentence('lower')),
      jumps: jumpedRegisters(values, previous, { kind: meter.kind, entries, day }).map(
        sentence('jump'),
      ),
    };
  }

  async function sendChecked(values, day, send) {
    const { lower, jumps } = doubtsAbout(values, day);
    const meterReplaced = lower.length > 0;
    const doubts = [...lower, ...jumps];
    if (doubts.length > 0 && !(await ask(meterReplaced ? 'lower' : 'jump', doubts))) return;
    try {
      await send({ ...values, meterReplaced });
    } catch (error) {
      // The server may know of an accepted reading that this phone does not.
      if (error.code !== 'lower_than_previous') throw error;
      if (await ask('lower', [`${error.message}.`])) await send({ ...values, meterReplaced: true });
    }
  }

  return { sendChecked, dialog };
}
