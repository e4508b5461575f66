import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { LATTICE } from '@/theme/lattice'
import { PALETTES } from '@/theme/palette'

import pictures from './iconPictures.json'

/** Fills its parent, a banner, with the star ornament. It lays tiles, since platforms scale a repeated image differently. */
export function Lattice() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const columns = Math.ceil(width / LATTICE.tile)
  const tiles = Array.from({ length: columns * Math.ceil(height / LATTICE.tile) }, (_, index) => ({
    left: (index % columns) * LATTICE.tile,
    top: Math.floor(index / columns) * LATTICE.tile,
  }))
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.lattice]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {tiles.map((place, index) => (
        <Image
          key={index}
          source={{ uri: pictures.lattice }}
          tintColor={PALETTES.dark.accent}
          style={[styles.tile, place]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  lattice: { overflow: 'hidden', opacity: LATTICE.opacity, pointerEvents: 'none' },
  tile: { position: 'absolute', width: LATTICE.tile, height: LATTICE.tile },
})
