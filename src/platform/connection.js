import NetInfo from '@react-native-community/netinfo'

export function createConnection(apiUrl) {
  // Left alone, NetInfo would probe an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true
  })

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: url => new WebSocket(url),

    // NetInfo also reports each change of signal strength, which is no change of network.
    onChange(listener) {
      let lastNetwork
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const network = isConnected === false ? 'none' : type
        if (network !== lastNetwork) listener(network !== 'none')
        lastNetwork = network
      })
    }
  }
}
