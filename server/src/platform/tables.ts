import type {Generated} from 'kysely';
import type {Json} from './database/db';

export interface Attachment {
  filename: string;
  base64: string;
}

declare module './database/db' {
  interface Tables {
    copyVersions: {part: string; version: number};
    secrets: {name: string; value: string};
    attemptCounts: {key: string; count: number; resetsAt: Date};
    outbox: {
      id: Generated<number>;
      recipient: string;
      subject: string;
      body: string;
      attachments: Json<Attachment[]>;
      attempts: Generated<number>;
      dueAt: Date;
      expiresAt: Date;
    };
  }
}
