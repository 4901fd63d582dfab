/** The server that sent the page also answers its calls. */
export const serverUrl = () => window.location.origin;
