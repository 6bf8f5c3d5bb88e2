export function HomeLists() {
  return null;
}
