import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { HubApiError, listFiles } from '@huggingface/hub';
import * as z from 'zod';
import { sizeOf } from './files';
import type { ModelSpec } from './types';

export const hubFileSchema = z.object({
  path: z.string(),
  size: z.int().nonnegative(),
  /** A large file's SHA-256, or a small file's git object id. */
  digest: z.string().regex(/^([0-9a-f]{40}|[0-9a-f]{64})$/),
});
export type HubFile = z.infer<typeof hubFileSchema>;

/** The hub said no, which asking again soon will not change. */
export class HubRefusal extends Error {}

const REFUSING_STATUSES = [401, 403, 404, 410, 451];

const statusError = (status: number) =>
  new (REFUSING_STATUSES.includes(status) ? HubRefusal : Error)(`the hub answered ${status}`);

export class Hub {
  constructor(
    readonly endpoint: string,
    private readonly silenceMs: number,
    private readonly closed: AbortSignal,
  ) {}

  /** Asks for the first byte of one file. */
  probe(model: ModelSpec): Promise<void> {
    return this.untilSilent(async (signal) => {
      const response = await this.get(
        model.askedAbout ?? model.repo,
        model.files[0],
        '0-0',
        signal,
      );
      await response.body?.cancel();
    });
  }

  list(model: ModelSpec): Promise<HubFile[]> {
    return this.untilSilent(async (signal) => {
      const files: HubFile[] = [];
      const entries = listFiles({
        repo: model.repo,
        hubUrl: this.endpoint,
        recursive: true,
        fetch: (url, init) => fetch(url, { ...init, signal }),
      });
      try {
        for await (const { path, size, oid, lfs } of entries) {
          if (!model.files.includes(path)) continue;
          files.push(hubFileSchema.parse({ path, size, digest: lfs?.oid ?? oid }));
        }
      } catch (error) {
        throw error instanceof HubApiError ? statusError(error.statusCode) : error;
      }
      const absent = model.files.find((name) => !files.some(({ path }) => path === name));
      if (absent) throw new HubRefusal(`the hub has no ${absent}`);
      return files;
    });
  }

  /** Adds to `partFile` what it lacks, and reports the size that it has reached. */
  resume(repo: string, file: HubFile, partFile: string, onSize: (size: number) => void) {
    return this.untilSilent(async (signal, heard) => {
      let size = await sizeOf(partFile);
      if (size >= file.size) return;
      const response = await this.get(repo, file.path, `${size}-`, signal);
      if (response.status !== 206) size = 0;
      async function* chunks() {
        for await (const chunk of response.body ?? []) {
          heard();
          onSize((size += chunk.length));
          if (size > file.size) throw new Error(`${file.path} is larger than the hub listed`);
          yield chunk;
        }
      }
      await pipeline(chunks, createWriteStream(partFile, { flags: size ? 'a' : 'w' }));
    });
  }

  private async get(repo: string, file = '', range: string, signal: AbortSignal) {
    const url = `${this.endpoint}/${repo}/resolve/main/${file}`;
    const response = await fetch(url, { headers: { Range: `bytes=${range}` }, signal });
    const isPage = response.headers.get('Content-Type')?.startsWith('text/html');
    if (response.ok && !isPage) return response;
    await response.body?.cancel();
    throw response.ok ? new Error('a web page came instead') : statusError(response.status);
  }

  private async untilSilent<Result>(
    work: (signal: AbortSignal, heard: () => void) => Promise<Result>,
  ) {
    const silence = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const heard = () => {
      clearTimeout(timer);
      timer = setTimeout(() => silence.abort(new Error('the hub is silent')), this.silenceMs);
    };
    heard();
    try {
      return await work(AbortSignal.any([silence.signal, this.closed]), heard);
    } finally {
      clearTimeout(timer);
    }
  }
}
