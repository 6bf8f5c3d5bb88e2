import type {Generated} from 'kysely';

declare module '../platform/database/db' {
  interface Tables {
    signInCodes: {
      userId: string;
      codeHash: string;
      tokenHash: string;
      tries: number;
      expiresAt: Date;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      deviceName: string;
      createdAt: Date;
      lastUsedAt: Date;
    };
    refreshTokens: {hash: string; sessionId: string; usedAt: Date | null};
  }
}
