import { contractState } from '@utility-account/rules/meters.js';
import { useTexts } from '../../shared/i18n/translate';
import { texts } from './texts';

export const KIND_LOOKS = {
  electricity: { icon: 'flash', tone: 'info' },
  gas: { icon: 'flame', tone: 'warning' },
};

/** 'Ilica 10' of 'Ilica 10, 10000 Zagreb'. */
export const streetOf = ({ address }) => address.split(',')[0];

/** A cached contract ends on its day too, without waiting for the server to say so. */
export const isActive = ({ contract }, today) =>
  contract.state === 'active' && contractState(contract, today) === 'active';

/** Whether this profile may submit anything for the meter. */
export const canChange = (meter, today) => meter.role === 'holder' && isActive(meter, today);

/** Answers a function from 'electricity' or 'gas' to its name. */
export const useKindName = () => useTexts(texts);

/** 'Gas • Ilica 10', where no line breaks before the house number. */
export const placeOf = (meter, kindName) =>
  `${kindName(meter.kind)} • ${streetOf(meter).replace(/ (?=\d)/g, '\u00a0')}`;

/** 'Gas • 0100123456' */
export const labelOf = (meter, kindName) => `${kindName(meter.kind)} • ${meter.code}`;
