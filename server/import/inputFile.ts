/** A failure that the operator can fix by replacing the file at `path`. */
export class InputFileError extends Error {
  constructor(path: string, cause: unknown) {
    super(`${path}: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    this.name = 'InputFileError';
  }
}

/** Runs `read`, and rethrows its failure with `path` in the message. */
export async function readInputFile<Result>(
  path: string,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof InputFileError ? error : new InputFileError(path, error);
  }
}
