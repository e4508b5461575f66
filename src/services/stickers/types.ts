/** The most that a picture may weigh. Kilobytes of 1,000 bytes, so that it holds by either count. */
export const MAX_PICTURE_BYTES = 500_000

/** The longer side of the still picture that the keyboard shows. */
export const THUMBNAIL_SIZE = 160

export interface Picture {
  extension: 'gif' | 'jpg' | 'png'
  bytes: Uint8Array<ArrayBuffer>
  thumbnail: Uint8Array<ArrayBuffer>
}

/** The pictures in the shared container, by file name. */
export interface PictureFiles {
  write(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>
  /** An address that an image view can show. */
  uri(fileName: string): Promise<string>
  /** Does nothing if there is no such file. */
  remove(fileName: string): Promise<void>
  /** Reads a font that is bundled with the app, given the value of its import. */
  readBundled(asset: number): Promise<Uint8Array>
  /** Reads a file that the photo picker or the image manipulator has made. */
  readTemporary(uri: string): Promise<Uint8Array<ArrayBuffer>>
  removeTemporary(uri: string): void
}
