export function OpenPickups() {
  return null;
}
