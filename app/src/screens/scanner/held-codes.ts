import {gtinIn} from '@supply/contract/codes';
import {SECOND} from '@supply/contract/time';

/** Longer than a blur or a shaky hand, shorter than picking the same box up again. */
export const OUT_OF_VIEW_MS = 2.5 * SECOND;

// A box may show one GTIN both as bars and as a QR code.
const keyOf = (code: string) => gtinIn(code) ?? code;

/** Remembers the codes that were acted on until they leave the view, so that each counts once. */
export function createHeldCodes(now = () => performance.now()) {
  const lastSeen = new Map<string, number>();
  return {
    hold: (code: string) => void lastSeen.set(keyOf(code), now()),

    /** The codes of a frame that are not held. */
    newAmong(codes: string[]) {
      for (const [key, at] of lastSeen) {
        if (now() - at > OUT_OF_VIEW_MS) {
          lastSeen.delete(key);
        }
      }
      const held = codes.filter(code => lastSeen.has(keyOf(code)));
      held.forEach(this.hold);
      return codes.filter(code => !held.includes(code));
    },
  };
}
