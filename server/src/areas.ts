import {accountRoutes} from './accounts/routes';
import {authRoutes} from './auth/routes';
import {cartRoutes} from './carts/routes';
import {catalogRoutes} from './catalog/routes';
import {forgetJob} from './forget';
import {importRoutes} from './imports/routes';
import {notificationRoutes} from './notifications/routes';
import {approvalDeadlineJob} from './orders/approval-deadlines';
import {orderRoutes} from './orders/routes';
import {upkeepJob} from './platform/database/upkeep';
import {mailJob} from './platform/mail';
import {platformRoutes} from './platform/routes';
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
  ...importRoutes,
];

export const JOBS = [approvalDeadlineJob, forgetJob, upkeepJob, mailJob];
