/** Written into the bundle at build time, from `.env`. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
