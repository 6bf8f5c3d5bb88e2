import {accountRoutes} from './accounts/routes';
import {spendRollUpJob} from './accounts/spend/roll-up';
import {authRoutes} from './auth/routes';
import {backupRoutes} from './backup/routes';
import {cartRoutes} from './carts/routes';
import {catalogRoutes} from './catalog/routes';
import {searchIndexJob} from './catalog/search/job';
import {pickupDeadlineJob} from './counter/deadlines';
import {counterRoutes} from './counter/routes';
import {forgetJob} from './forget';
import {importRoutes} from './imports/routes';
import {listRoutes} from './lists/routes';
import {mediaRoutes} from './media/routes';
import {notificationRoutes} from './notifications/routes';
import {approvalDeadlineJob} from './orders/approval-deadlines';
import {orderRoutes} from './orders/routes';
import {upkeepJob} from './platform/database/upkeep';
import {mailJob} from './platform/mail';
import {platformRoutes} from './platform/routes';
import {printerRoutes} from './printers/routes';
import {scanRoutes} from './scan/routes';
import {shipmentRoutes} from './shipments/routes';
import {storeRoutes} from './stores/routes';
import {syncRoutes} from './sync/routes';

export const ENDPOINTS = [
  ...platformRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...catalogRoutes,
  ...cartRoutes,
  ...syncRoutes,
  ...orderRoutes,
  ...notificationRoutes,
  ...storeRoutes,
  ...counterRoutes,
  ...printerRoutes,
  ...listRoutes,
  ...shipmentRoutes,
  ...scanRoutes,
  ...mediaRoutes,
  ...backupRoutes,
  ...importRoutes,
];

export const JOBS = [
  approvalDeadlineJob,
  pickupDeadlineJob,
  spendRollUpJob,
  searchIndexJob,
  forgetJob,
  upkeepJob,
  mailJob,
];
