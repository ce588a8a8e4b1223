import { readFile } from 'node:fs/promises'

import { readFactoryFile } from '../beacons/factoryFile.js'
import { importBeacons } from '../beacons/importBeacons.js'
import { runCommand } from './runCommand.js'

await runCommand(
  { usage: 'npm run beacons:import -- FILE', failure: 'Nothing was imported.' },
  async (context, file) => {
    const beacons = readFactoryFile(await readFile(file))
    const { imported, skipped } = await importBeacons(context, beacons)
    return `${imported} imported, ${skipped} already known.`
  }
)
