/** Finishes requests and jobs in hand on the first signal; a second one ends the process at once. */
export function stopOnSignal(stop: () => Promise<void>) {
  const onSignal = () => {
    process.off('SIGINT', onSignal).off('SIGTERM', onSignal);
    void stop();
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}
