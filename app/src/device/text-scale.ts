/** How much larger than normal the user has set text. */
export const textScaleOf = (window: {fontScale: number}) => window.fontScale;
