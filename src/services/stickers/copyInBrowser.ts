/**
 * Puts a picture on a browser's clipboard, which refuses GIF and JPEG files as such. It goes there twice: as a
 * still PNG, which everything can paste, and whole inside HTML, which rich editors paste with its animation.
 */
export async function copyInBrowser(address: Promise<string>): Promise<void> {
  const picture = address.then(async (uri) => (await fetch(uri)).blob())
  // Promises rather than values, because Safari allows the write only in the tap's own turn.
  const item = new ClipboardItem({ 'image/png': picture.then(toPng), 'text/html': picture.then(toHtml) })
  await navigator.clipboard.write([item])
}

async function toPng(picture: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(picture)
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0)
  return canvas.convertToBlob({ type: 'image/png' })
}

function toHtml(picture: Blob): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(new Blob([`<img src="${reader.result}" alt="">`], { type: 'text/html' }))
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(picture)
  })
}
