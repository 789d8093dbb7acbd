import { z } from 'zod';

/** A stored value that is not valid JSON, has another version, or does not match its schema. */
export class UnreadableDataError extends Error {}

export interface VersionedFormat<Value> {
  serialize(value: Value): string;
  /** Throws `UnreadableDataError`. */
  parse(text: string): Value;
}

/** Defines a stored format: the JSON object `{ version, data }`, with `data` validated on read. */
export function defineVersionedFormat<Value>(
  version: number,
  schema: z.ZodType<Value>,
): VersionedFormat<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), data: schema });
  return {
    serialize: (data) => JSON.stringify({ version, data }),
    parse(text) {
      try {
        return envelopeSchema.parse(JSON.parse(text)).data as Value;
      } catch (cause) {
        throw new UnreadableDataError(`text is not valid version ${version} data`, { cause });
      }
    },
  };
}
