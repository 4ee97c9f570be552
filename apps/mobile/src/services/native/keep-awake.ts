import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

/** The library counts no references, so the last call wins. */
export function setKeepAwake(isEnabled: boolean): void {
  if (isEnabled) activateKeepAwake()
  else deactivateKeepAwake()
}
