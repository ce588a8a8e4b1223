const THOUSANDTHS_PER_DEGREE = 60 * 1000

/** Degrees and decimal minutes, as rescue centres take them: `['47° 31.284′ N', '003° 02.917′ W']`. */
export function formatPosition(position) {
  return splitPosition(position).map(part => `${part.degrees}° ${part.minutes}′ ${part.hemisphere}`)
}

/** The same without the signs, which the SMS alphabet lacks: `47 31.284N 003 02.917W`. */
export function formatPlainPosition(position) {
  const parts = splitPosition(position)
  return parts.map(part => `${part.degrees} ${part.minutes}${part.hemisphere}`).join(' ')
}

export function splitPosition({ lat, lon }) {
  return [
    { ...splitAngle(lat, { degreeDigits: 2 }), hemisphere: lat < 0 ? 'S' : 'N' },
    { ...splitAngle(lon, { degreeDigits: 3 }), hemisphere: lon < 0 ? 'W' : 'E' }
  ]
}

function splitAngle(angle, { degreeDigits }) {
  // Rounding comes first, so that 59.9999′ carries into the degrees instead of showing as 60.000′.
  const thousandths = Math.round(Math.abs(angle) * THOUSANDTHS_PER_DEGREE)
  const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE)
  const minutes = (thousandths % THOUSANDTHS_PER_DEGREE) / 1000
  return {
    degrees: String(degrees).padStart(degreeDigits, '0'),
    minutes: minutes.toFixed(3).padStart('00.000'.length, '0')
  }
}

/** A link that any phone or computer opens on a map. */
export function mapLink({ lat, lon }) {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)}%2C${lon.toFixed(6)}`
}
