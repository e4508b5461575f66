// The package ships no types. These cover what the export uses.
declare module 'gifenc' {
  interface FrameOptions {
    /** Required in the first frame, where it becomes the palette of the whole file. */
    palette?: number[][]
    /** Bits per pixel. */
    colorDepth?: number
    /** Makes index 0 clear. */
    transparent?: boolean
    /** In milliseconds. */
    delay?: number
    /** 0 loops for ever, and -1 plays once. */
    repeat?: number
  }

  interface Encoder {
    writeFrame(indexes: Uint8Array, width: number, height: number, options?: FrameOptions): void
    finish(): void
    bytes(): Uint8Array<ArrayBuffer>
  }

  export function GIFEncoder(): Encoder
}
