/** How many choices it takes to be worth a search box. */
export const SEARCHABLE_FROM = 8;

/** The choices that contain every word of the query. */
export function matching<T extends {title: string; detail?: string}>(choices: T[], query: string) {
  const words = query.toLowerCase().split(/\s+/);
  return choices.filter(({title, detail = ''}) =>
    words.every(word => `${title} ${detail}`.toLowerCase().includes(word)),
  );
}
