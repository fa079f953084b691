/** The server that served the page is the API. */
export function serverAddress(): string {
  return window.location.origin;
}
