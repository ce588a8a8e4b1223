import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { fixAt, NOON, northOfCentre, ZONE_CENTRE } from '../dev/testing/examples.js'
import { measureDrift } from './drift.js'
import { offsetPoint } from './geo.js'

function driftSinceNoon(...fixes) {
  return measureDrift({ fixes, startedAt: NOON })
}

describe('drift', () => {
  it('is 2 knots for a nautical mile in half an hour', () => {
    const drift = driftSinceNoon(fixAt('12:00', ZONE_CENTRE), fixAt('12:30', northOfCentre(1852)))

    assert.equal(drift.knots.toFixed(2), '2.00')
  })

  it('heads from the second newest fix to the newest', () => {
    const northWest = offsetPoint(ZONE_CENTRE, { northM: 200, eastM: -200 })

    const drift = driftSinceNoon(
      fixAt('12:00'),
      fixAt('12:05', ZONE_CENTRE),
      fixAt('12:10', northWest)
    )

    assert.equal(drift.headingDeg, 315)
  })

  it('uses no fix from before the alert', () => {
    assert.equal(
      driftSinceNoon(fixAt('11:59', ZONE_CENTRE), fixAt('12:04', northOfCentre(500))),
      null
    )
  })

  it('is left out for fixes over 45 minutes apart', () => {
    assert.equal(
      driftSinceNoon(fixAt('12:00', ZONE_CENTRE), fixAt('12:46', northOfCentre(500))),
      null
    )
  })

  it('is left out when the GPS jumps', () => {
    assert.equal(
      driftSinceNoon(fixAt('12:00', ZONE_CENTRE), fixAt('12:05', northOfCentre(20000))),
      null
    )
  })

  it('is left out for fixes closer than their accuracies added up', () => {
    const from = fixAt('12:00', { ...ZONE_CENTRE, accuracyM: 30 })
    const to = fixAt('12:05', { ...northOfCentre(49), accuracyM: 20 })

    assert.equal(driftSinceNoon(from, to), null)
  })
})
