import { screen } from '@testing-library/react-native'

import { createPermissions } from '../../../dev/standIns/permissions'
import { createScanner } from '../../../dev/standIns/scanner'
import { launchApp, press, server, type } from '../../../dev/testing/app'

async function openWithBox({ owner, ...services } = {}) {
  const box = server.addBeacon({ owner })
  const buyer = server.addAccount()
  server.answer(`PATCH ${box.path}`, 200, {})
  await launchApp(buyer, { Scanner: createScanner(box), ...services })
  await press('Add a beacon')
  return { box, buyer }
}

async function typeLabel({ serial, code }) {
  await type('Serial number', serial)
  await type('Activation code', code)
  await press('Link the beacon')
}

describe('Add a beacon', () => {
  it('acceptance check 2: a valid serial and code give a card with Owner and Off', async () => {
    const { box } = await openWithBox()

    await typeLabel(box)
    await screen.findByText('Who will wear it?')
    await press('Back')

    expect(await screen.findByRole('button', { name: /Kite bracelet/ })).toHaveTextContent(
      /Off.*Owner/
    )
  })

  it('says "Unknown code" and keeps what was typed', async () => {
    const { box } = await openWithBox()

    await typeLabel({ serial: box.serial, code: 'WRONG' })

    expect(await screen.findByText('Unknown code')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('WRONG')).toBeOnTheScreen()
  })

  it('says "Already linked to another account", with the support contact', async () => {
    const { box } = await openWithBox({ owner: server.addAccount() })

    await typeLabel(box)

    expect(
      await screen.findByText(/^Already linked to another account.*support@example\.org/)
    ).toBeOnTheScreen()
  })

  it('links from the QR code on the box', async () => {
    await openWithBox()

    await press('Scan the QR code')
    await press('Aim at the box')

    expect(await screen.findByText('Who will wear it?')).toBeOnTheScreen()
  })

  it('says when a QR code is not from a Vigie box', async () => {
    await openWithBox()

    await press('Scan the QR code')
    await press('Aim at a poster')

    expect(screen.getByText(/not from a Vigie box/)).toBeOnTheScreen()
  })

  it('leaves typing when the camera is refused', async () => {
    await openWithBox({ permissions: createPermissions({ camera: false }) })

    await press('Scan the QR code')

    expect(await screen.findByText(/Type the serial number and code instead/)).toBeOnTheScreen()
  })

  it('leaves typing when there is no camera', async () => {
    jest.spyOn(console, 'error').mockImplementation()
    function Scanner() {
      throw new Error('No Camera device available!')
    }
    await openWithBox({ Scanner })

    await press('Scan the QR code')

    expect(await screen.findByText(/Type the serial number and code instead/)).toBeOnTheScreen()
  })

  it.each([
    ['I will', 'wearer'],
    ['Someone else', 'referent']
  ])('makes the owner who answers "%s" a %s', async (answer, role) => {
    const { box, buyer } = await openWithBox()
    await typeLabel(box)
    await type('Beacon name', 'Paddle')

    await press(answer, 'radio')
    await press('Continue')

    await screen.findByText('It needs mobile coverage')
    expect((await box.seenBy(buyer)).roles).toEqual(['owner', role])
  })
})
