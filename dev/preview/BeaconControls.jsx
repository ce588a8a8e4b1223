import { useState } from 'react'

import { tellPanel } from './panelClient'

const ACTIONS = {
  press: 'Press the bracelet',
  fix: 'Send a fix'
}

export default function BeaconControls({ beacons }) {
  const [number, setNumber] = useState(beacons[0].number)

  return (
    <>
      <h2>At sea</h2>
      <label>
        Beacon
        <select value={number} onChange={event => setNumber(Number(event.target.value))}>
          {beacons.map(beacon => (
            <option key={beacon.number} value={beacon.number}>
              {beacon.name}
            </option>
          ))}
        </select>
      </label>
      <div className="buttons">
        {Object.entries(ACTIONS).map(([action, label]) => (
          <button
            key={action}
            className={action}
            onClick={() => tellPanel('beacon', { number, action })}
          >
            {label}
          </button>
        ))}
      </div>
    </>
  )
}
