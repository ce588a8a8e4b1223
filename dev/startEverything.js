import { readConfig, serverSettings } from '../server/config.js'
import { createLog } from '../server/log.js'
import { startServer } from '../server/startServer.js'
import { launchFleet } from './fakeBeacon/fleet.js'
import { readGpxOuting } from './fakeBeacon/outings.js'
import { startOutside } from './outside/startOutside.js'
import { startPanelApi } from './panelApi.js'
import { startPreview } from './previewServer.js'
import { loadSamples } from './samples/loadSamples.js'

/** The real server with its samples, the outside stand-ins, the fake beacons and the preview. */
export async function startEverything({ databaseUrl, apiPort = 0, previewPort = 0, trackFile }) {
  const replayedOuting = trackFile && (await readGpxOuting(trackFile))

  const outside = await startOutside()
  const settings = { ...outside.settings, DATABASE_URL: databaseUrl, PORT: String(apiPort) }
  const config = readConfig(serverSettings, settings)
  const server = await startServer({ config, log: createLog({ level: 'warn' }) })

  await loadSamples(server.context)
  const beacons = await launchFleet({ server, outside, replayedOuting })
  const panel = await startPanelApi({ fleet: beacons.fleet, outside })
  const backends = { api: server.url, identity: outside.identity.url, panel: panel.url }
  const preview = await startPreview({ port: previewPort, backends })

  async function stop() {
    for (const part of [preview, panel, beacons, outside, server]) await part.stop()
  }

  return { previewUrl: preview.url, server, outside, fleet: beacons.fleet, stop }
}
