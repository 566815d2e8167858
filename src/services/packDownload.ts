import * as v from 'valibot';

import { type Pack, PackSchema } from '../domain/pack';
import { findPackErrors } from '../domain/pack/findPackErrors';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const MAX_PACK_BYTES = 20_000_000;

/** The subset of `fetch` in use. The response must stream its body, as 'expo/fetch' does. */
export type PackFetch = (
  url: string,
  init: { credentials: 'omit'; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'body'>>;

async function readBodyText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    // Content-Length can be absent, or give the compressed size.
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_PACK_BYTES) throw new Error(`Pack exceeds ${MAX_PACK_BYTES} bytes`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

async function downloadText(url: string, fetch: PackFetch): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, { credentials: 'omit', signal: controller.signal });
    if (response.status !== 200 || !response.body) {
      throw new Error(`Pack request returned no pack, with status ${response.status}`);
    }
    return await readBodyText(response.body);
  } catch (error) {
    // Stops the transfer of an unread body.
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

const VersionSchema = v.pick(PackSchema, ['version']);

/**
 * Resolves to the pack at `url`, or to null when its version is not above `currentVersion`.
 * Rejects when the download fails or the pack is invalid.
 */
export async function downloadNewerPack(
  url: string,
  currentVersion: number,
  fetch: PackFetch,
): Promise<Pack | null> {
  const json: unknown = JSON.parse(await downloadText(url, fetch));
  if (v.parse(VersionSchema, json).version <= currentVersion) return null;

  const pack = v.parse(PackSchema, json, { abortEarly: true });
  const [firstError] = findPackErrors(pack);
  if (firstError) throw new Error(`Invalid pack version ${pack.version}: ${firstError}`);
  return pack;
}
