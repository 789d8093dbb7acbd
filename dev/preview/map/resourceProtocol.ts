import { addProtocol, type RequestParameters } from 'maplibre-gl';

const PROTOCOL = 'preview';
const URL_PREFIX = `${PROTOCOL}://`;

/** Loads a tile, a glyph range or a sprite file. */
export type LoadResource = (url: string, signal?: AbortSignal) => Promise<ArrayBuffer>;

/**
 * Identifies a resource that is neither stored nor reachable, which is normal while offline. It
 * tests the message, because an error loses its class on the way through the map's worker.
 */
export function isResourceError({ message }: { message: string }): boolean {
  return message.includes(URL_PREFIX);
}

/** The `transformRequest` option that sends a map's requests to the registered function. */
export function redirectRequest(url: string): RequestParameters {
  return { url: URL_PREFIX + url };
}

export function registerResourceProtocol(loadResource: LoadResource): void {
  addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
    try {
      const bytes = await loadResource(url.slice(URL_PREFIX.length), signal);
      return { data: type === 'json' ? JSON.parse(new TextDecoder().decode(bytes)) : bytes };
    } catch (cause) {
      if (signal.aborted) throw cause;
      // MapLibre Native omits text whose glyphs are missing; maplibre-gl would use a system font.
      if (url.includes('/glyphs/')) return { data: new ArrayBuffer(0) };
      throw new Error(`Cannot load ${url}`, { cause });
    }
  });
}
