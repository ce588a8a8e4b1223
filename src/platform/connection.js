import NetInfo from '@react-native-community/netinfo'

export function createConnection(apiUrl) {
  // Left alone, NetInfo would probe an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true
  })

  return {
    fetch: (url, options) => fetch(url, options),
    onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false))
  }
}
