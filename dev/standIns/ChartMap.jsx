import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { METRES_PER_DEGREE, toRadians } from '../../rules/geo'

const GRID_PIXELS = 72
const MAX_DOTTED_FIXES = 60

/** The map for the browser: a bare chart that can be dragged. */
export default function ChartMap({ frame, lines = [], marker, zone, look, onUserMove }) {
  const [size, setSize] = useState(null)
  const [draggedFrame, setDraggedFrame] = useState(frame)
  const isDragging = useRef(false)
  const shownFrame = frame ?? draggedFrame
  const chart = size?.height > 0 && createProjection(shownFrame, size)

  function handlePointerMove({ buttons, movementX, movementY }) {
    isDragging.current = buttons > 0
    if (!isDragging.current) return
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

function createProjection(frame, { width, height }) {
  const squeeze = Math.cos(toRadians(frame.lat))
  const latScale = Math.min(height / frame.latSpan, width / (frame.lonSpan * squeeze))
  const lonScale = latScale * squeeze

  return {
    toCircle: ({ lat, lon }, radiusM = 0) => ({
      cx: width / 2 + (lon - frame.lon) * lonScale,
      cy: height / 2 - (lat - frame.lat) * latScale,
      r: (radiusM / METRES_PER_DEGREE) * latScale
    }),
    toPlace: ({ x, y }) => ({
      lat: frame.lat - (y - height / 2) / latScale,
      lon: frame.lon + (x - width / 2) / lonScale
    })
  }
}

function gridPath({ width, height }) {
  let path = ''
  for (let offset = GRID_PIXELS / 2; offset < Math.max(width, height); offset += GRID_PIXELS) {
    path += `M${offset} 0V${height}M0 ${offset}H${width}`
  }
  return path
}
