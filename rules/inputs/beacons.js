import { z } from 'zod'

import {
  GPS_INTERVALS_MIN,
  MAX_ZONE_RADIUS_M,
  MIN_ZONE_RADIUS_M,
  SHARE_MODES
} from '../settings.js'
import { name } from './text.js'

export const linkInput = z.object({
  serial: z.string().trim().min(1, 'Enter the serial number'),
  code: z.string().trim().min(1, 'Enter the activation code')
})

export const renameInput = z.object({ name })

export const transferInput = z.object({ userId: z.string() })

const RADIUS_RANGE = 'The radius must be between 100 m and 20 km'

export const settingsInput = z
  .object({
    gpsIntervalMin: z.literal(GPS_INTERVALS_MIN, 'The interval must be 5, 10, 15 or 20 minutes'),
    immobilityEnabled: z.boolean(),
    shareMode: z.enum(SHARE_MODES),
    zoneEnabled: z.boolean(),
    zoneLat: z.number().min(-90).max(90),
    zoneLon: z.number().min(-180).max(180),
    zoneRadiusM: z.int().min(MIN_ZONE_RADIUS_M, RADIUS_RANGE).max(MAX_ZONE_RADIUS_M, RADIUS_RANGE)
  })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'There is no setting to save')
  .refine(
    ({ zoneLat, zoneLon }) => (zoneLat === undefined) === (zoneLon === undefined),
    'The centre needs both a latitude and a longitude'
  )
