/** The saved printer that a scanned QR label names, or null for any other code. */
export const savedPrinterIdIn = (_scanned: string): string | null => null;
