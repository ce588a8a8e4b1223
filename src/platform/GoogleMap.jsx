import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'

const DASHES = [8, 12]
const CENTRED = { x: 0.5, y: 0.5 }

/** Moves to `frame` whenever that changes, and stays where it is while `frame` is null. */
export default function GoogleMap({ frame, lines = [], marker, zone, look, onUserMove }) {
  const map = useRef(null)
  const [isReady, setIsReady] = useState(false)
  const [initialRegion] = useState(() => toRegion(frame))

  useEffect(() => {
    if (isReady && frame) map.current.animateToRegion(toRegion(frame))
  }, [isReady, frame])

  function handleMoveStart(region, { isGesture }) {
    if (isGesture) onUserMove?.()
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={look.isDark ? 'dark' : 'light'}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={handleMoveStart}
    >
      {zone && (
        <Circle
          center={toCoordinate(zone)}
          radius={zone.radiusM}
          strokeWidth={2}
          strokeColor={look.ink}
          fillColor={look.wash}
        />
      )}
      {lines.map(line => (
        <Polyline
          key={line.key}
          coordinates={line.points.map(toCoordinate)}
          strokeWidth={line.isGap ? 2 : 3}
          strokeColor={look.ink}
          lineDashPattern={line.isGap ? DASHES : undefined}
        />
      ))}
      {marker && (
        <Circle
          center={toCoordinate(marker)}
          radius={marker.accuracyM}
          strokeColor={marker.halo}
          fillColor={marker.halo}
        />
      )}
      {marker && (
        // The map draws a marker's view as a picture, so a new colour needs a new marker.
        <Marker key={marker.fill} coordinate={toCoordinate(marker)} anchor={CENTRED}>
          <View style={[styles.dot, { backgroundColor: marker.fill, borderColor: marker.ring }]} />
        </Marker>
      )}
    </MapView>
  )
}

function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon }
}

function toRegion(frame) {
  return { ...toCoordinate(frame), latitudeDelta: frame.latSpan, longitudeDelta: frame.lonSpan }
}

const styles = StyleSheet.create({
  dot: { width: 24, height: 24, borderRadius: 12, borderWidth: 3 }
})
