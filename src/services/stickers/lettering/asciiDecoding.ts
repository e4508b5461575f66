// fontkit asks for an ASCII decoder as it loads, and the `TextDecoder` that Expo gives a phone refuses all but UTF-8.
// ASCII is a part of UTF-8, so that one serves.
globalThis.TextDecoder = class extends globalThis.TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label === 'ascii' ? 'utf-8' : label, options)
  }
}
