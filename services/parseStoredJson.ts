/** `undefined` when `text` is absent or corrupt, which a schema then treats like any other invalid value. */
export function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
