import OpenAI from 'openai';
import { PromptRefusedError, type ImageGenerator } from '../ports/image-generator';

const DEFAULT_TIMEOUT_MS = 90_000;
const REFUSAL_CODES = ['moderation_blocked', 'content_policy_violation'];

interface OpenAiImageOptions {
  apiKey: string;
  baseUrl: string;
  /** One of the GPT image models. */
  model: string;
  timeoutMs?: number;
}

export function createOpenAiImageGenerator({
  apiKey,
  baseUrl,
  model,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenAiImageOptions): ImageGenerator {
  // No retries: each attempt can be billed, and the user is waiting.
  const client = new OpenAI({ apiKey, baseURL: baseUrl, maxRetries: 0 });

  return {
    async generateImage(prompt) {
      try {
        const response = await client.images.generate(
          { model, prompt, size: '1024x1536', quality: 'medium', output_format: 'jpeg' },
          // Unlike the client's timeout option, a signal also covers the response body.
          { signal: AbortSignal.timeout(timeoutMs) },
        );
        const imageBase64 = response.data?.[0]?.b64_json;
        if (imageBase64 === undefined) throw new Error(`the response of model=${model} has no data[0].b64_json`);
        return Buffer.from(imageBase64, 'base64');
      } catch (error) {
        if (error instanceof OpenAI.APIError && REFUSAL_CODES.includes(error.code ?? '')) {
          throw new PromptRefusedError(`the prompt was refused with code=${error.code}`, { cause: error });
        }
        throw error;
      }
    },
  };
}
