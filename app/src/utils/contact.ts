import {Linking} from 'react-native';
import {showToast} from './toasts';

const open = (url: string, refusal: string) =>
  void Linking.openURL(url).catch(() => showToast(refusal, 'bad'));

export const writeTo = (email: string, subject: string) =>
  open(
    `mailto:${email.split('@').map(encodeURIComponent).join('@')}?subject=${encodeURIComponent(subject)}`,
    `This device has no mail app. Write to ${email}.`,
  );

/** An extension, as in "555-0100 x12", is dialled after a pause. */
export const dial = (phone: string) =>
  open(
    `tel:${phone.replace(/(ext\.?|x)\s*(?=\d+$)/i, ',').replace(/[^\d+,]/g, '')}`,
    `This device cannot make calls. Dial ${phone}.`,
  );
