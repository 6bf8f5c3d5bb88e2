export {};

declare module '../platform/database/db' {
  interface Tables {
    appliedEdits: {userId: string; id: string; appliedAt: Date; refusal: string | null};
  }
}
