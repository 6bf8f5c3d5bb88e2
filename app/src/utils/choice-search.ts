import {normalizeCode} from '@supply/contract/codes';

/** How many choices it takes to be worth a search box. */
export const SEARCHABLE_FROM = 8;

/** The items that have every typed word in one of their texts, whatever its case and punctuation. */
export function matching<Item>(
  items: Item[],
  typed: string,
  textsOf: (item: Item) => (string | null | undefined)[],
) {
  const words = typed.split(/\s+/).map(normalizeCode);
  return items.filter(item => {
    const texts = textsOf(item).map(text => normalizeCode(text ?? ''));
    return words.every(word => texts.some(text => text.includes(word)));
  });
}

export const textsOfChoice = ({title, detail}: {title: string; detail?: string}) => [title, detail];
