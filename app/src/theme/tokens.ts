import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type Token = keyof typeof palette.light;
export const PALETTE: Record<Scheme, Record<Token, string>> = palette;

export type Tone = 'brand' | 'good' | 'warning' | 'bad' | 'quiet';

// Tailwind finds class names by reading the source, so each is written out.
export const TINT: Record<Tone, string> = {
  brand: 'bg-brand-tint',
  good: 'bg-good-tint',
  warning: 'bg-warning-tint',
  bad: 'bg-bad-tint',
  quiet: 'bg-raised',
};
