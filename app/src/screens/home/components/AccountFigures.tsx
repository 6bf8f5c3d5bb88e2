export function AccountFigures() {
  return null;
}
