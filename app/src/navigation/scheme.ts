export const APP_SCHEME = 'supply://';
