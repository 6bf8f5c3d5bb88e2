/** Takes a link's secret out of the address bar and the history. */
export function forgetOpeningLink() {
  history.replaceState(null, '', location.pathname);
}
