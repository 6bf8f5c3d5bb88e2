export type ScannerParams = {Scanner: {for?: 'finder'} | undefined};
