import NetInfo from '@react-native-community/netinfo'

// A server on the flat's Wi-Fi needs no internet, so nothing outside is probed.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Tells when the device gains or loses a network. The result stops listening. */
export const onNetworkChange = (
  listener: (isUp: boolean) => void,
): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
