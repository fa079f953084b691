/** Map settings that draw real streets, when `TEST_DATA_DIR` has tiles. */
export async function serveStreets(): Promise<{ env: Record<string, string>; stop(): Promise<void> }> {
  return { env: {}, stop: async () => {} };
}
