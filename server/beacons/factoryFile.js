import { parse } from 'csv-parse/sync'
import { z } from 'zod'

import { compactLabel, parseSerial } from '../../rules/boxLabel.js'
import { hexKey } from './sealing.js'

const SEPARATORS = [',', ';', '\t']

const factoryRow = z.object({
  serial: z.string().transform(parseSerial).refine(Boolean, 'must look like VG-104217'),
  code: z
    .string()
    .transform(compactLabel)
    .pipe(z.string().regex(/^[A-Z0-9]+$/, 'must be letters and digits')),
  key: hexKey,
  simNumber: z
    .string()
    .transform(text => text.replace(/[\s.-]/g, '').replace(/^00/, '+'))
    .pipe(z.e164('must be a full number that starts with + (format the column as text)')),
  firmware: z.string().regex(/^[\w .+-]+$/, 'must be a version such as 1.4.2')
})

const COLUMNS = Object.keys(factoryRow.shape)

/** Reads the factory's CSV as spreadsheets save it. Throws an error that names every bad line. */
export function readFactoryFile(bytes) {
  const { header, rows } = findTable(bytes)
  const beacons = []
  const problems = []

  for (const { line, cells } of rows) {
    if (cells.slice(header.length).some(Boolean)) {
      problems.push(`Line ${line}: more cells than the header has columns`)
      continue
    }
    const fields = COLUMNS.map(column => [column, cells[header.indexOf(columnKey(column))] ?? ''])
    const { data, error } = factoryRow.safeParse(Object.fromEntries(fields))
    if (data) beacons.push({ ...data, ...data.serial, line })
    else problems.push(...error.issues.map(issue => `Line ${line}: ${issue.path} ${issue.message}`))
  }

  if (problems.length > 0) throw new Error(problems.join('\n'))
  return beacons
}

function findTable(bytes) {
  for (const separator of SEPARATORS) {
    const rows = splitRows(bytes, separator)
    const headerIndex = rows.findIndex(isHeader)
    if (headerIndex >= 0) {
      return { header: rows[headerIndex].cells.map(columnKey), rows: rows.slice(headerIndex + 1) }
    }
  }
  throw new Error(`No header row with the columns ${COLUMNS.join(', ')}`)
}

function splitRows(bytes, separator) {
  const records = parse(bytes, {
    bom: true,
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true
  })
  return records.map(({ info, record }) => ({
    line: info.lines,
    cells: record.map(cell => cell.trim())
  }))
}

function isHeader({ cells }) {
  const keys = cells.map(columnKey)
  return COLUMNS.every(column => keys.includes(columnKey(column)))
}

function columnKey(title) {
  return title.toLowerCase().replace(/[\s_-]/g, '')
}
