import {formsOf} from './words';

/** Each line names one thing. Write singulars, in lower case, without punctuation. */
const SYNONYMS = `
sticky note, self stick note, adhesive note, post it note, postit
copy paper, printer paper, copier paper, multipurpose paper, multiuse paper
whiteboard, dry erase board
whiteboard marker, dry erase marker
correction fluid, white out, wite out, liquid paper
legal pad, writing pad, notepad
rubber band, elastic band
thumbtack, push pin, drawing pin
hole punch, paper punch, perforator
packing tape, shipping tape, packaging tape
file cabinet, filing cabinet
bookcase, bookshelf
office chair, desk chair, task chair
trash bag, garbage bag, can liner, bin liner
trash can, garbage can, wastebasket, waste bin
facial tissue, kleenex
toilet paper, bath tissue
fridge, refrigerator
flashlight, torch
laptop, notebook computer, notebook pc, technology notebook
cell phone, mobile phone, smartphone
tv, television
headphone, headset
earbud, earphone, in ear headphone
flash drive, thumb drive, usb stick, usb drive
hard drive, hard disk, hdd
power strip, surge protector, surge suppressor
cord, cable
gray, grey
color, colour
`
  .trim()
  .split('\n')
  .map(line => line.split(', ').map(phrase => phrase.split(' ')));

const OTHERS = new Map(
  SYNONYMS.flatMap(group =>
    group.map(phrase => [phrase.join(' '), group.filter(other => other !== phrase)]),
  ),
);

/** So that these are not taken for typos where no product has them. */
export const SYNONYM_WORDS = new Set(SYNONYMS.flat(2));

/** Other names for these words, read in either direction. */
export const synonymsOf = (words: string[]) =>
  [words, [...words].reverse()]
    .slice(0, words.length)
    .flatMap(order => formsOf(order.at(-1) ?? '').map(last => [...order.slice(0, -1), last]))
    .flatMap(phrase => OTHERS.get(phrase.join(' ')) ?? []);
