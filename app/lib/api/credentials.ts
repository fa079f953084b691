interface Credentials {
  token: string;
  /** Called when the server no longer accepts the token. */
  onRejected(): void;
}

let current: Credentials | null = null;
const inFlight = new Set<AbortController>();

/** Calls under way are cut off, so that work begun for one account never continues as another. */
export function setCredentials(credentials: Credentials | null): void {
  current = credentials;
  for (const call of inFlight) call.abort();
}

export const currentCredentials = (): Credentials | null => current;

export const authorization = (): Record<string, string> =>
  current ? { authorization: `Bearer ${current.token}` } : {};

/** Returns the way to stop tracking. */
export function abortOnAccountChange(call: AbortController): () => void {
  inFlight.add(call);
  return () => inFlight.delete(call);
}
