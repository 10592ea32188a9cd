import { toByteArray } from 'base64-js';

/** Decodes 16-bit PCM in the host's byte order. A trailing odd byte is discarded. */
export function decodePcmChunk(base64: string): Int16Array {
  const bytes = toByteArray(base64);
  const sampleCount = Math.floor(bytes.byteLength / Int16Array.BYTES_PER_ELEMENT);
  return new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
}
