/** The server that serves the page is the API. */
export const API_URL = window.location.origin;
