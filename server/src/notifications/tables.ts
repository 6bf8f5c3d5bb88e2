import type {Generated} from 'kysely';
import type {NotificationPrefs, NotificationType} from '@supply/contract/notifications';

declare module '../platform/database/db' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      position: Generated<number>;
      userId: string;
      type: NotificationType;
      orderId: string;
      title: string;
      body: string;
      read: Generated<boolean>;
      createdAt: Date;
    };
    notificationPrefs: {userId: string} & Record<keyof NotificationPrefs, Generated<boolean>>;
  }
}
