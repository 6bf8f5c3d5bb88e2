import type {Screens} from '../../navigation/params';
import {FinderScreen} from './FinderScreen';
import {LabelScreen} from './LabelScreen';
import {ModelsScreen} from './ModelsScreen';
import type {PrinterParams} from './params';
import {PrinterScreen} from './PrinterScreen';
import {PrintersScreen} from './PrintersScreen';
import {SavedPrinterScreen} from './SavedPrinterScreen';

export const printerScreens: Screens<PrinterParams> = {
  Finder: {title: 'Ink & Toner', component: FinderScreen},
  Models: {title: 'Choose model', component: ModelsScreen},
  Printer: {title: 'Ink & Toner', component: PrinterScreen},
  Printers: {title: 'Printers', component: PrintersScreen},
  SavedPrinter: {title: 'Printer', component: SavedPrinterScreen},
  PrinterLabel: {title: 'QR label', component: LabelScreen},
};
