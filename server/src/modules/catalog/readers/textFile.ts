import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { ImportError } from '../importError.js';

/** Receives the fraction of a file, from 0 to 1, that has been read. */
export type ReadProgressListener = (fraction: number) => void;

/** Streams a UTF-8 file without its byte-order mark. Throws on any other encoding. */
export async function* readTextChunks(
  filePath: string,
  onProgress?: ReadProgressListener,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    const { size } = await stat(filePath);
    const stream = createReadStream(filePath);
    for await (const bytes of stream as AsyncIterable<Buffer>) {
      onProgress?.(stream.bytesRead / size);
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw describeReadError(error, filePath);
  }
}

function describeReadError(error: unknown, filePath: string): unknown {
  if (!(error instanceof Error && 'code' in error)) {
    return error;
  }
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new ImportError(`${filePath} is not UTF-8 text; save it with the UTF-8 encoding`);
  }
  return 'syscall' in error ? new ImportError(`cannot read ${filePath}: ${error.message}`) : error;
}

export function parseJson(json: string, subject: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new ImportError(`${subject} is truncated or is not valid JSON: ${String(error)}`);
  }
}
