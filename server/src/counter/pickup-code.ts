import {randomInt} from 'node:crypto';

/** Without look-alikes such as 0 and O, 1 and I, 5 and S, and without vowels, which could spell words. */
const ALPHABET = 'CDFGHJKMNPRTWXY34679';
const LENGTH = 6;

export const newPickupCode = () =>
  Array.from({length: LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
