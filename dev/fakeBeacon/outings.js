import { readFile } from 'node:fs/promises'

import { XMLParser } from 'fast-xml-parser'

import { byFixTime } from '../../rules/fixes.js'
import { offsetPoint, toRadians } from '../../rules/geo.js'
import { MINUTE_MS } from '../../rules/time.js'

// An outing is a list of `{ lat, lon, fixAt }`, oldest first.

// Beating into a north-easterly wind.
const TACK_HEADINGS = [20, 335, 50, 140, 45, 30, 110, 125, 10, 350, 95]

export function nextTack(position, { leg, legM }) {
  const heading = toRadians(TACK_HEADINGS[leg % TACK_HEADINGS.length])
  return offsetPoint(position, {
    northM: legM * Math.cos(heading),
    eastM: legM * Math.sin(heading)
  })
}

export function generateOuting({ from, legM, legs, intervalMin }) {
  const outing = [{ ...from, fixAt: 0 }]
  for (let leg = 0; leg < legs; leg += 1) {
    const fixAt = (leg + 1) * intervalMin * MINUTE_MS
    outing.push({ ...nextTack(outing.at(-1), { leg, legM }), fixAt })
  }
  return outing
}

export async function readGpxOuting(file) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tag => ['trk', 'trkseg', 'trkpt'].includes(tag)
  })
  const { gpx } = parser.parse(await readFile(file, 'utf8'))
  const segments = (gpx?.trk ?? []).flatMap(track => track.trkseg ?? [])
  const points = segments.flatMap(segment => segment.trkpt ?? []).filter(point => point.time)
  if (points.length === 0) throw new Error(`${file} holds no GPX track points with a time`)

  return points
    .map(({ lat, lon, time }) => ({ lat: Number(lat), lon: Number(lon), fixAt: Date.parse(time) }))
    .sort(byFixTime)
}

export function shiftToEndAt(outing, endTime) {
  const shiftMs = endTime - outing.at(-1).fixAt
  return outing.map(point => ({ ...point, fixAt: point.fixAt + shiftMs }))
}
