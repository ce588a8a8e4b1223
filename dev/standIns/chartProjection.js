import { METRES_PER_DEGREE, toRadians } from '../../rules/geo'

/** Fits a map frame into a box of pixels. */
export function createProjection(frame, { width, height }) {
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
