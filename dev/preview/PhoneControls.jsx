import { useState } from 'react'

import Select from './Select'

const NETWORKS = { online: 'Online', offline: 'Offline' }

/** The phone in the frame watches sessionStorage, which also carries the choice across a reload. */
export default function PhoneControls() {
  const [network, setNetwork] = useState(sessionStorage.network ?? 'online')

  function handleNetwork(value) {
    sessionStorage.network = value
    setNetwork(value)
  }

  return (
    <Select label="Phone network" options={NETWORKS} value={network} onChange={handleNetwork} />
  )
}
