/** Phones get the icon font from their native project. */
export function loadIconFont() {}
