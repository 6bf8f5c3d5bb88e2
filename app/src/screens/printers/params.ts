export type PrinterParams = {Finder: {q?: string} | undefined; SavedPrinter: {id: string}};
