/** Every request from now on, except plain reads of the app's own files. */
export function watchNetwork(page) {
  const seen = []
  page.on('request', (request) => {
    const { origin, pathname, search, protocol } = new URL(request.url())
    const isOwnFile =
      request.method() === 'GET' &&
      origin === new URL(page.url()).origin &&
      !search &&
      /^\/(data|assets|_expo)\//.test(pathname)
    if (!isOwnFile && protocol !== 'data:' && protocol !== 'blob:') seen.push({ pathname, body: request.postData() })
  })
  return seen
}
