/** The server that serves the page also serves the API. */
export const SERVER_URL = location.origin;
