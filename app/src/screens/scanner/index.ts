import type {Screens} from '../../navigation/params';
import type {ScannerParams} from './params';
import {ScannerScreen} from './ScannerScreen';

export const scannerScreens: Screens<ScannerParams> = {
  Scanner: {title: 'Scanner', component: ScannerScreen},
};
