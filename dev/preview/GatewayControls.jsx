import { tellPanel } from './panelClient'
import Select from './Select'

const GATEWAYS = { rescueCentre: 'Rescue centre', sms: 'SMS gateway', mail: 'Mail server' }
const MODES = { ok: 'Working', fail: 'Failing', hang: 'Hanging', refuse: 'Refusing' }

export default function GatewayControls({ modes }) {
  return Object.entries(GATEWAYS).map(([name, label]) => (
    <Select
      key={name}
      label={label}
      options={MODES}
      value={modes[name]}
      onChange={mode => tellPanel('gateway', { name, mode })}
    />
  ))
}
