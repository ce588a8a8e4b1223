import { useEffect, useState } from 'react'

import BeaconControls from './BeaconControls'
import GatewayControls from './GatewayControls'
import { usePanelState } from './panelClient'
import PhoneControls from './PhoneControls'

export default function ControlPanel() {
  const state = usePanelState()
  const phoneEvents = usePhoneEvents()

  if (!state) return <p>Waiting for npm run dev…</p>

  const events = [...phoneEvents, ...state.sent].sort((first, second) => second.at - first.at)
  return (
    <>
      <BeaconControls beacons={state.beacons} />
      <h2>Ashore</h2>
      <PhoneControls />
      <GatewayControls modes={state.modes} />
      <h2>Dialled and sent</h2>
      {events.length === 0 && <p>Nothing yet.</p>}
      <ol>
        {events.map(({ at, title, text }, index) => (
          <li key={events.length - index}>
            <time>{new Date(at).toLocaleTimeString('en-GB')}</time> {title}
            {text && <pre>{text}</pre>}
          </li>
        ))}
      </ol>
    </>
  )
}

function usePhoneEvents() {
  const [events, setEvents] = useState([])

  useEffect(() => {
    const add = ({ detail }) => setEvents(earlier => [...earlier, detail])
    window.addEventListener('phoneEvent', add)
    return () => window.removeEventListener('phoneEvent', add)
  }, [])

  return events
}
