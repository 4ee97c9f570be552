import { NativeModules } from 'react-native'

/** Registers a native module. Call it before requiring the library that reads the module. */
export function mockNativeModule(name, methods) {
  NativeModules[name] = { addListener: jest.fn(), removeListeners: jest.fn(), ...methods }
  return NativeModules[name]
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve))
}
