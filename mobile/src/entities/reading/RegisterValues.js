import { registersOf } from '@utility-account/rules/readings.js';
import { DetailRow } from '../../shared/ui/DetailRow';
import { useRegisterWords } from './registers';

/** A row for each register that `values` has. */
export function RegisterValues({ meter, values }) {
  const { label, amount } = useRegisterWords(meter);
  return registersOf(meter)
    .filter((name) => values[name] !== null)
    .map((name) => <DetailRow key={name} label={label(name)} value={amount(values[name])} />);
}
