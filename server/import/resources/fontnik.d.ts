declare module 'fontnik' {
  type GlyphCallback = (error: Error | null, glyphs: Buffer) => void;

  export function range(
    options: { font: Buffer; start: number; end: number },
    callback: GlyphCallback,
  ): void;

  /** Of the buffers that have a code point, the first supplies its glyph. */
  export function composite(glyphBuffers: Buffer[], callback: GlyphCallback): void;
}
