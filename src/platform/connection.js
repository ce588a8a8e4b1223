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

    // NetInfo also reports the present state and each change of signal strength, which are no news.
    onChange(listener) {
      let lastNetwork
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const network = isConnected === false ? 'none' : type
        const isNews = lastNetwork ? network !== lastNetwork : network === 'none'
        if (isNews) listener(network !== 'none')
        lastNetwork = network
      })
    }
  }
}
