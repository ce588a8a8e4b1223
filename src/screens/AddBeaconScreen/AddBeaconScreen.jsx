import { useState } from 'react'

import LabelStep from './components/LabelStep'
import ReadyStep from './components/ReadyStep'
import SetUpStep from './components/SetUpStep'

export default function AddBeaconScreen() {
  const [beacon, setBeacon] = useState(null)
  const [isSetUp, setIsSetUp] = useState(false)

  if (!beacon) return <LabelStep onLinked={setBeacon} />
  if (!isSetUp) return <SetUpStep beacon={beacon} onDone={() => setIsSetUp(true)} />
  return <ReadyStep beacon={beacon} />
}
