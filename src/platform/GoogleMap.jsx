import { useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'

import { distanceM } from '../../rules/geo'

const DASH_POINTS = 12
const DASHES_PER_GAP = 12
const CENTRED = { x: 0.5, y: 0.5 }

/**
 * Moves to `frame` whenever that changes, and stays where it is while `frame` is null.
 * With `onPickCentre`, the zone's centre can be dragged or set by a tap.
 */
export default function GoogleMap({
  frame,
  lines = [],
  marker,
  zone,
  look,
  onUserMove,
  onPickCentre
}) {
  const map = useRef(null)
  const [isReady, setIsReady] = useState(false)
  const [region, setRegion] = useState(() => toRegion(frame))

  useEffect(() => {
    if (isReady && frame) map.current.animateToRegion(toRegion(frame))
  }, [isReady, frame])

  function handleMoveStart(startRegion, { isGesture }) {
    if (isGesture) onUserMove?.()
  }

  function handlePick({ nativeEvent: { coordinate } }) {
    onPickCentre?.({ lat: coordinate.latitude, lon: coordinate.longitude })
  }

  return (
    <MapView
      // On Android the map reads its theme only once, so another theme needs another map.
      key={look.isDark}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={look.isDark ? 'dark' : 'light'}
      initialRegion={region}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={shown => setRegion(shown)}
      onPress={handlePick}
      onPoiClick={handlePick}
    >
      {zone && onPickCentre && (
        <Marker
          draggable
          zIndex={1}
          pinColor={look.ink}
          coordinate={toCoordinate(zone)}
          onDragEnd={handlePick}
        />
      )}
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
          lineCap="butt"
          lineDashPattern={line.isGap ? dashesFor(line) : undefined}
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

// Google Maps measures dashes in points on Android, and in metres on iOS.
function dashesFor({ points }) {
  if (Platform.OS === 'android') return [DASH_POINTS, DASH_POINTS]
  const spanM = Math.max(...points.map(point => distanceM(points[0], point)))
  const dashM = Math.max(1, spanM / (2 * DASHES_PER_GAP))
  return [dashM, dashM]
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
