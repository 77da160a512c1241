import { z } from 'zod';

export interface ModelServerSettings {
  /** The server's origin, without `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

interface JsonRequest<Reply> {
  schemaName: string;
  schema: z.ZodType<Reply>;
  prompt: string;
  /** A JPEG image. */
  photo?: Buffer;
  maxTokens: number;
}

/** The operator's own chat-completions server (llama.cpp, Ollama or vLLM). */
export interface ModelServer {
  /** Rejects on a timeout, an HTTP error or a reply that does not match `schema`. */
  requestJson<Reply>(request: JsonRequest<Reply>): Promise<Reply>;
}

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

function buildRequestBody(
  model: string,
  { schemaName, schema, prompt, photo, maxTokens }: JsonRequest<unknown>,
): object {
  const jsonSchema = z.toJSONSchema(schema);
  // llama.cpp constrains decoding with the schema but never shows it to the model, so the prompt repeats it.
  const textPart = {
    type: 'text',
    text: `${prompt}\n\nReply with JSON that matches this schema:\n${JSON.stringify(jsonSchema)}`,
  };
  const imageParts = photo
    ? [{ type: 'image_url', image_url: { url: `data:image/jpeg;base64,${photo.toString('base64')}` } }]
    : [];
  return {
    model,
    temperature: 0,
    max_tokens: maxTokens,
    stream: false,
    messages: [{ role: 'user', content: [textPart, ...imageParts] }],
    response_format: { type: 'json_schema', json_schema: { name: schemaName, strict: true, schema: jsonSchema } },
  };
}

/** `onFailure` receives every error before the request rejects with it. */
export function createModelServer(settings: ModelServerSettings, onFailure?: (error: unknown) => void): ModelServer {
  async function fetchReply<Reply>(request: JsonRequest<Reply>): Promise<Reply> {
    const response = await fetch(`${settings.baseUrl}/v1/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(settings.apiKey && { Authorization: `Bearer ${settings.apiKey}` }),
      },
      body: JSON.stringify(buildRequestBody(settings.model, request)),
      signal: AbortSignal.timeout(settings.timeoutMs),
    });
    if (!response.ok) throw new Error(`Model server responded with status ${response.status}`);
    const { choices } = completionSchema.parse(await response.json());
    return request.schema.parse(JSON.parse(choices[0].message.content));
  }

  return {
    async requestJson(request) {
      try {
        return await fetchReply(request);
      } catch (error) {
        onFailure?.(error);
        throw error;
      }
    },
  };
}
