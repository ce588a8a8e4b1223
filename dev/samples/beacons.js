import { DAY_MS } from '../../rules/time.js'

// Three outings in Quiberon Bay. People are keys of SAMPLE_ACCOUNTS.
export const SAMPLE_BEACONS = [
  {
    number: 104201,
    name: 'Kite bracelet',
    people: { owner: 'lea', wearer: 'lea', referents: ['claire', 'tom', 'yann'] },
    settings: { gpsIntervalMin: 5, immobilityEnabled: true, shareMode: 'alertOnly' },
    subscriptionDaysLeft: 158,
    batteryPct: 62,
    outing: { from: { lat: 47.512, lon: -3.085 }, legM: 420, legs: 14 }
  },
  {
    number: 104202,
    name: 'Paddle',
    people: { owner: 'claire', wearer: 'claire', referents: ['lea', 'tom', 'yann'] },
    settings: { gpsIntervalMin: 5, shareMode: 'always' },
    subscriptionDaysLeft: 268,
    batteryPct: 91,
    outing: { from: { lat: 47.535, lon: -3.125 }, legM: 260, legs: 8 }
  },
  {
    number: 104203,
    name: 'Dinghy',
    people: { owner: 'claire', wearer: 'tom', referents: ['claire', 'yann'] },
    settings: { gpsIntervalMin: 10, shareMode: 'alertOnly' },
    subscriptionDaysLeft: 12,
    batteryPct: 34,
    outing: { from: { lat: 47.49, lon: -3.09 }, legM: 700, legs: 12, endedMsAgo: 2 * DAY_MS }
  }
]

export const BOXED_BEACON = {
  number: 104217,
  name: 'VG-104217',
  serial: 'VG-104217',
  code: '7KQ4-M2XP-9HTD',
  batteryPct: 100,
  position: { lat: 47.552, lon: -3.06 }
}
