import { useEffect, useState } from 'react'

import type { KeyboardHost } from '../../host/KeyboardHost'

/** The address of a picture in the shared container, once it is known. Pass `onError` to the view that shows it. */
export function usePictureUri(source: Pick<KeyboardHost, 'pictureUri'>, fileName: string) {
  const [found, setFound] = useState<{ fileName: string; uri: string | null }>()

  useEffect(() => {
    let isWanted = true
    void source
      .pictureUri(fileName)
      .catch(() => null)
      .then((uri) => isWanted && setFound({ fileName, uri }))
    return () => {
      isWanted = false
    }
  }, [source, fileName])

  // A list reuses its cells, so what was found may belong to the cell's last picture.
  const uri = found?.fileName === fileName ? found.uri : undefined
  return { uri, isMissing: uri === null, onError: () => setFound({ fileName, uri: null }) }
}
