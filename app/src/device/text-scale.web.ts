import type * as Phone from './text-scale';

const NORMAL_PIXELS = 16;
// Reading a style can force a layout, so it is read once for each size of the window.
const scales = new WeakMap<object, number>();

export const textScaleOf: typeof Phone.textScaleOf = window => {
  const scale =
    scales.get(window) ??
    parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_PIXELS;
  scales.set(window, scale);
  return scale;
};
