import type * as Phone from './other-tabs';

/** One save changes several keys, each with an event of its own. */
const SETTLE_MS = 50;

export const onOtherTabSaved: typeof Phone.onOtherTabSaved = follow => {
  let timer: ReturnType<typeof setTimeout>;
  const followSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(() => void follow(), SETTLE_MS);
  };
  window.addEventListener('storage', followSoon);
  // A page in the back-forward cache gets no storage events.
  window.addEventListener('pageshow', event => event.persisted && followSoon());
};
