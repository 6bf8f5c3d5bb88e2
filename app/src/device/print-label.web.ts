import {renderSVG} from 'uqr';
import type * as Phone from './print-label';

export const PRINT_ACTION: typeof Phone.PRINT_ACTION = 'Print label';

let frame: HTMLIFrameElement | undefined;

/** Prints from a frame of its own, so that the sheet holds the label and none of the app. */
export const printLabel: typeof Phone.printLabel = async ({url, title, lines}) => {
  frame?.remove();
  frame = document.body.appendChild(document.createElement('iframe'));
  frame.title = 'Printer label';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  const sheet = frame.contentWindow!;

  const add = (parent: Element, style: string, text = '') => {
    const element = parent.appendChild(sheet.document.createElement('div'));
    element.style.cssText = style;
    element.textContent = text;
    return element;
  };
  const label = add(
    sheet.document.body,
    'display: flex; align-items: center; width: 4in; min-height: 2in; border: 1px dashed; font: 10pt sans-serif',
  );
  add(label, 'flex: 0 0 1.9in').innerHTML = renderSVG(url, {ecc: 'M', border: 4});
  const words = add(label, 'padding: 0.1in 0.1in 0.1in 0; overflow-wrap: anywhere');
  add(words, 'font-size: 14pt; font-weight: bold', title);
  lines.forEach(line => add(words, 'margin-top: 4pt', line));
  sheet.print();
};
