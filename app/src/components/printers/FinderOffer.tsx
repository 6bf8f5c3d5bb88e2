export function FinderOffer(_props: {query: string}) {
  return null;
}
