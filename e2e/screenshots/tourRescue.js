export async function tourRescue({ signInAs, press, shoot, setNetwork }, { fleet }) {
  const [kite] = fleet
  await signInAs('Claire Martin')
  await kite.beacon.press()
  await shoot('alert-incoming', 'incoming.open')

  await press('incoming.dismiss')
  await shoot('home', 'alertTypes.manual')

  await press('Kite bracelet')
  await shoot('alert', 'alert.positionAt')

  await press('alert.notAcknowledged')
  await shoot('deliveries', 'deliveries.status.delivered')

  await press('common.back')
  await press('alert.acknowledge')
  await press('common.more')
  await shoot('alert-menu', 'alert.acknowledgedBy')
  await press('operator.show', 'menuitem')

  await setNetwork('offline')
  await press('calls.seaRescue')
  await shoot('alert-called-offline', 'handoff.waiting.lead')

  await setNetwork('online')
  await shoot('alert-handed-off', 'handoff.delivered.lead')

  await press('alert.close.open')
  await press('alert.close.reasons.rescued', 'radio')
  await shoot('alert-closing', 'alert.close.title')

  await press('alert.close.confirm')
  await shoot('alert-closed', 'alert.closedAs.rescued')
}
