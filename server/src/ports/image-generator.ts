/** The service refused the prompt under its content policy. */
export class PromptRefusedError extends Error {}

export interface ImageGenerator {
  /** Resolves with a JPEG, PNG or WebP file in portrait orientation. Rejects after a timeout. */
  generateImage(prompt: string): Promise<Buffer>;
}
