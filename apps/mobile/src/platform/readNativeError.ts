/** Reads the rejection of an Expo module's function. `code` is empty when the error has none. */
export function readNativeError(error: unknown): { code: string; message: string } {
  if (!(error instanceof Error)) {
    return { code: '', message: String(error) };
  }
  return { code: 'code' in error ? String(error.code) : '', message: error.message };
}
