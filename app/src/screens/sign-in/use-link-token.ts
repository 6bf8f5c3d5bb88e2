import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {forgetOpeningLink} from '../../device/opening-link';

const tokenIn = (url: string | null) => /\/sign-in#token=([\w-]+)/.exec(url ?? '')?.[1];

// The address that opened the app never changes, but its token is only worth offering once.
let isOpeningLinkSeen = false;

/** The token of an e-mailed link that opened the app, and a way to drop it. */
export function useLinkToken() {
  const [token, setToken] = useState<string>();
  useEffect(() => {
    if (!isOpeningLinkSeen) {
      isOpeningLinkSeen = true;
      void Linking.getInitialURL().then(url => {
        const linked = tokenIn(url);
        if (linked) {
          setToken(linked);
          forgetOpeningLink();
        }
      });
    }
    const listener = Linking.addEventListener('url', ({url}) => setToken(tokenIn(url)));
    return () => listener.remove();
  }, []);
  return [token, () => setToken(undefined)] as const;
}
