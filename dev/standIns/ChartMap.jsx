import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { createProjection } from './chartProjection'

const GRID_PIXELS = 72
const MAX_DOTTED_FIXES = 60

/** The map for the browser: a bare chart. Dragging moves the zone's centre, or else the chart. */
export default function ChartMap({
  frame,
  lines = [],
  marker,
  zone,
  look,
  onUserMove,
  onPickCentre
}) {
  const [size, setSize] = useState(null)
  const [draggedFrame, setDraggedFrame] = useState(frame)

  const shownFrame = frame ?? draggedFrame
  const chart = size?.height > 0 && createProjection(shownFrame, size)

  function pickCentre({ nativeEvent }) {
    onPickCentre?.(chart.toPlace({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }))
  }

  function handlePointerMove(event) {
    const { buttons, movementX, movementY } = event
    if (buttons === 0) return
    if (onPickCentre) return pickCentre(event)
    const centre = chart.toPlace({ x: size.width / 2 - movementX, y: size.height / 2 - movementY })
    setDraggedFrame({ ...shownFrame, ...centre })
    onUserMove()
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => setSize(event.nativeEvent.layout)}>
      {chart && (
        <svg
          role="img"
          aria-label="Chart"
          width="100%"
          height="100%"
          onPointerDown={pickCentre}
          onPointerMove={handlePointerMove}
        >
          <path d={gridPath(size)} stroke={look.wash} />
          {zone && (
            <circle
              {...chart.toCircle(zone, zone.radiusM)}
              fill={look.wash}
              stroke={look.ink}
              strokeWidth={2}
            />
          )}
          {lines.map(line => (
            <Line key={line.key} line={line} chart={chart} ink={look.ink} />
          ))}
          {marker && <Marker marker={marker} chart={chart} />}
          {zone && onPickCentre && (
            <circle {...chart.toCircle(zone)} r={7} fill="none" stroke={look.ink} strokeWidth={4} />
          )}
        </svg>
      )}
    </View>
  )
}

function Line({ line, chart, ink }) {
  const points = line.points.map(point => chart.toCircle(point))
  return (
    <g fill={ink}>
      <polyline
        points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={ink}
        strokeWidth={line.isGap ? 2 : 3}
        strokeDasharray={line.isGap ? '4 6' : undefined}
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOTTED_FIXES &&
        points.map((point, index) => <circle key={index} {...point} r={3.5} />)}
    </g>
  )
}

function Marker({ marker, chart }) {
  const circle = chart.toCircle(marker, marker.accuracyM)
  return (
    <g>
      <circle {...circle} r={Math.max(circle.r, 24)} fill={marker.halo} />
      <circle {...circle} r={10} fill={marker.fill} stroke={marker.ring} strokeWidth={3} />
    </g>
  )
}

function gridPath({ width, height }) {
  let path = ''
  for (let offset = GRID_PIXELS / 2; offset < Math.max(width, height); offset += GRID_PIXELS) {
    path += `M${offset} 0V${height}M0 ${offset}H${width}`
  }
  return path
}
