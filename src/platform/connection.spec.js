import NetInfo from '@react-native-community/netinfo'

import { createConnection } from './connection'

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)

function changesHeardFor(...types) {
  const heard = []
  createConnection('https://vigie.test').onChange(isConnected => heard.push(isConnected))
  const [report] = NetInfo.addEventListener.mock.lastCall
  for (const type of types) report({ type, isConnected: type !== 'none' })
  return heard
}

describe('the connection', () => {
  it('says nothing while the network stays the same', () => {
    expect(changesHeardFor('wifi', 'wifi')).toEqual([])
  })

  it('reports a move from Wi-Fi to mobile data', () => {
    expect(changesHeardFor('wifi', 'cellular')).toEqual([true])
  })

  it('reports a start without network', () => {
    expect(changesHeardFor('none')).toEqual([false])
  })
})
