import type {
  AppActivity,
  LinkPlatform,
  NetworkType,
} from '../../apps/mobile/src/services/link/types'
import { FakeDiscovery } from './discovery'
import { FakeObservableValue } from './observable-value'

export interface FakeLinkPlatform extends LinkPlatform {
  discovery: FakeDiscovery
  networkType: FakeObservableValue<NetworkType>
  appActivity: FakeObservableValue<AppActivity>
}

/** Creates the platform of a phone that is on Wi-Fi, with the app active and no Mac announced. */
export function createFakeLinkPlatform({
  crypto,
  openSocket,
}: Pick<LinkPlatform, 'crypto' | 'openSocket'>): FakeLinkPlatform {
  return {
    crypto,
    openSocket,
    discovery: new FakeDiscovery(),
    networkType: new FakeObservableValue<NetworkType>('wifi'),
    appActivity: new FakeObservableValue<AppActivity>('active'),
  }
}
