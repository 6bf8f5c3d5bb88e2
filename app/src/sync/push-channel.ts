import type {Notification} from '@supply/contract/notifications';

/** How events reach the app. A push vendor's version would implement this and nothing else would change. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (notification: Notification) => void): () => void;
  unregister(): Promise<void>;
}
