import type * as Phone from './counter-page';
import {forgetOpeningLink} from './opening-link';

const STORED_AS = 'supply.counter-key';
const NOTES_HZ = [880, 1320];
const NOTE_SECONDS = 0.18;

export const IS_COUNTER_PAGE = location.pathname.startsWith('/counter');

export const saveCounterKey: typeof Phone.saveCounterKey = key =>
  key ? localStorage.setItem(STORED_AS, key) : localStorage.removeItem(STORED_AS);

/** A key in the link is saved and taken out of the address bar. */
export const readCounterKey: typeof Phone.readCounterKey = () => {
  const linked = new URLSearchParams(location.hash.slice(1)).get('key');
  if (linked) {
    saveCounterKey(linked);
    forgetOpeningLink();
  }
  return localStorage.getItem(STORED_AS);
};

let audio: AudioContext | undefined;

export const chime: typeof Phone.chime = () => {
  const context = (audio ??= new AudioContext());
  void context.resume();
  NOTES_HZ.forEach((frequency, index) => {
    const note = new OscillatorNode(context, {frequency});
    note.connect(new GainNode(context, {gain: 0.2})).connect(context.destination);
    note.start(context.currentTime + index * NOTE_SECONDS);
    note.stop(context.currentTime + (index + 1) * NOTE_SECONDS);
  });
};
