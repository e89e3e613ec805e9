import { z } from 'zod';

function decodeJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    // The SyntaxError quotes part of the body, which can hold coordinates or a token.
    throw new Error(`Upstream response of ${body.length} bytes is not valid JSON`);
  }
}

export function parseJsonBody<Output>(schema: z.ZodType<Output>, body: Buffer): Output {
  const result = schema.safeParse(decodeJson(body));
  if (!result.success)
    throw new Error(
      `Upstream response has an unexpected shape: ${z.prettifyError(result.error).slice(0, 300)}`,
    );
  return result.data;
}
