import type {Screens} from '../../navigation/params';
import type {PrinterParams} from './params';

export const printerScreens: Screens<PrinterParams> = {
  Finder: {title: 'Finder', component: () => null},
  SavedPrinter: {title: 'SavedPrinter', component: () => null},
};
