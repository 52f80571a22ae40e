import { readFile, stat } from 'node:fs/promises';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** Passes a file's bytes to `parseBytes`. The message of any error starts with `filePath`. */
export async function parseFile<Result>(filePath: string, parseBytes: (bytes: Uint8Array) => Result): Promise<Result> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) throw new Error(`the file has ${size} bytes; the limit is ${MAX_FILE_BYTES}`);
    return parseBytes(await readFile(filePath));
  } catch (error) {
    throw new Error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`, { cause: error });
  }
}
