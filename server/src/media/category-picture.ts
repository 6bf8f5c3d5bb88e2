/** The picture for a product that has none of its own. */
export const categoryPictureUrl = (category: string) =>
  `/media/categories/${encodeURIComponent(category)}`;
