/** Written into the bundle from `.env`. Metro refuses to build for a phone without it. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL!.replace(/\/+$/, '');
