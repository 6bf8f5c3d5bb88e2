import {Linking} from 'react-native';
import {API_URL} from './api-address';

export interface Label {
  savedPrinterId: string;
  url: string;
  title: string;
  lines: string[];
}

export const PRINT_ACTION: string = 'Print from the browser';

/** The app has no printing library, so it opens the same screen in the browser. */
export async function printLabel({savedPrinterId}: Label) {
  await Linking.openURL(`${API_URL}/app/home/printer-label?id=${savedPrinterId}`);
}
