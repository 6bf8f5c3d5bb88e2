export function MyPrinters() {
  return null;
}
