import { useState } from 'react'

import { BOXED_BEACON } from '../samples/beacons'
import { tellPanel } from './panelClient'
import Select from './Select'

const COVERAGES = { data: 'Mobile data', sms: 'SMS only', none: 'Out of coverage' }

const ACTIONS = {
  press: 'Press the bracelet',
  fix: 'Send a fix',
  lieStill: 'Lie still',
  leaveZone: 'Leave the zone',
  comeBack: 'Come back',
  switchOff: 'Switch off'
}

export default function BeaconControls({ beacons }) {
  const [index, setIndex] = useState(0)
  const beacon = beacons[index]
  const isDisabled = { lieStill: !beacon.immobilityEnabled, switchOff: !beacon.on }

  function order(action, label, value) {
    tellPanel('beacon', { number: beacon.number, action, label, value })
  }

  return (
    <>
      <h2>At sea</h2>
      <Select
        label="Beacon"
        options={beacons.map(({ name }) => name)}
        value={index}
        onChange={setIndex}
      />
      <Select
        label="Coverage"
        options={COVERAGES}
        value={beacon.coverage}
        onChange={coverage => order('setCoverage', COVERAGES[coverage], coverage)}
      />
      <div className="buttons">
        {Object.entries(ACTIONS).map(([action, label]) => (
          <button
            key={action}
            className={action}
            disabled={isDisabled[action]}
            onClick={() => order(action, label)}
          >
            {label}
          </button>
        ))}
      </div>
      <p>
        A spare one to link: {BOXED_BEACON.serial}, {BOXED_BEACON.code}
      </p>
    </>
  )
}
