import {focusManager, onlineManager} from '@tanstack/react-query';

/** Runs `work` now, on foreground, on reconnect and at an interval while the app is open. Returns the stop. */
export function whenActive(everyMs: number, work: () => void) {
  const runIfActive = () => {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      work();
    }
  };
  const timer = setInterval(runIfActive, everyMs);
  const stops = [focusManager.subscribe(runIfActive), onlineManager.subscribe(runIfActive)];
  runIfActive();
  return () => {
    clearInterval(timer);
    stops.forEach(stop => stop());
  };
}
