import type {Screens} from '../../navigation/params';
import type {ScannerParams} from './params';

export const scannerScreens: Screens<ScannerParams> = {
  Scanner: {title: 'Scanner', component: () => null},
};
