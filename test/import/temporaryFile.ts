import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';

/** Resolves to the path of a file whose directory is deleted after the test. */
export async function writeTemporaryFile(
  context: TestContext,
  fileName: string,
  content: Buffer | string,
): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'duskline-test-'));
  context.after(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}
