import type {LinkingOptions} from '@react-navigation/native';
import type {TabParams} from './params';
import {APP_SCHEME} from './scheme';
import {SCREEN_NAMES, TABS} from './screens';

const slugOf = (name: string) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();

function pathOf(root: string, screen: string) {
  // E-mails link to /app/orders/{id}.
  if (root === 'Orders' && screen === 'Order') {
    return 'orders/:id';
  }
  return screen === root ? slugOf(root) : `${slugOf(root)}/${slugOf(screen)}`;
}

export const LINKS: LinkingOptions<TabParams> = {
  prefixes: [APP_SCHEME],
  config: {
    path: 'app',
    screens: Object.fromEntries(
      TABS.map(({name, root}) => [
        name,
        {
          initialRouteName: root,
          screens: Object.fromEntries(SCREEN_NAMES.map(screen => [screen, pathOf(root, screen)])),
        },
      ]),
    ),
  },
};
