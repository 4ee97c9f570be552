import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import { AppState, Platform } from 'react-native'
import type { NetworkType, ObservableValue } from '../link/types'

function convertToNetworkType(type: NetInfoStateType): NetworkType {
  switch (type) {
    case NetInfoStateType.wifi:
    case NetInfoStateType.ethernet:
      return 'wifi'
    case NetInfoStateType.none:
      return 'none'
    case NetInfoStateType.unknown:
      return 'unknown'
    default:
      return 'other'
  }
}

async function hasWifiAddress(): Promise<boolean> {
  const state = await NetInfo.fetch('wifi')
  return state.type === NetInfoStateType.wifi && Boolean(state.details.ipAddress)
}

/** Lives as long as the app. Create only one: `NetInfo.configure` removes earlier listeners. */
export class NetworkMonitor implements ObservableValue<NetworkType> {
  private readonly emitter = createNanoEvents<{ change: (type: NetworkType) => void }>()
  private networkType: NetworkType = 'unknown'
  private isBoundToWifi = false

  constructor() {
    // By default, NetInfo requests a Google URL every minute on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    NetInfo.addEventListener((state) => this.setNetworkType(convertToNetworkType(state.type)))
    // iOS reports no network change that happens while the app is in the background.
    AppState.addEventListener('change', (status) => {
      if (status === 'active') void NetInfo.refresh()
    })
  }

  getValue(): NetworkType {
    return this.networkType
  }

  onChange(listener: (type: NetworkType) => void): Unsubscribe {
    return this.emitter.on('change', listener)
  }

  /**
   * Android routes over cellular when its Wi-Fi has no internet, so a socket must bind to Wi-Fi to
   * reach the Mac. That binds the whole process permanently, so each later socket must rebind.
   */
  async shouldBindToWifi(): Promise<boolean> {
    if (Platform.OS === 'android' && this.networkType === 'other') {
      this.isBoundToWifi ||= await hasWifiAddress()
    }
    return this.isBoundToWifi
  }

  private setNetworkType(networkType: NetworkType): void {
    if (networkType === this.networkType) return
    this.networkType = networkType
    this.emitter.emit('change', networkType)
  }
}
