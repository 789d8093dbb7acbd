import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { startSampleServer } from '@dev/sample-region/startSampleServer';
import { spawnExpo } from '@dev/spawnExpo';

export interface PreviewStack {
  previewUrl: string;
  serverUrl: string;
  close(): Promise<void>;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(
    ['export', '--no-minify', '--output-dir', outputDirectory, 'dev/preview'],
    { NODE_ENV: 'production' },
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export ended with exit code ${exitCode}`);
}

/** Serves an export of the preview, and the real server with the sample region, on loopback. */
export async function startPreviewStack(): Promise<PreviewStack> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'duskline-preview-'));
  const [server, [exportResult]] = await Promise.all([
    startSampleServer(),
    Promise.allSettled([exportPreview(outputDirectory)]),
  ]);
  const fileServer = fastify({ forceCloseConnections: true });

  async function close(): Promise<void> {
    await Promise.all([server.close(), fileServer.close()]);
    await rm(outputDirectory, { recursive: true, force: true });
  }

  if (exportResult.status === 'rejected') {
    await close();
    throw exportResult.reason;
  }
  await fileServer.register(fastifyStatic, { root: outputDirectory });
  const previewUrl = await fileServer.listen({ host: '127.0.0.1', port: 0 });
  return { previewUrl, serverUrl: server.url, close };
}
