import type { ComponentType } from 'react'
import type { HapticEngine } from './haptics/types'
import type { MacLink } from './link/types'

/** Synchronous, unencrypted device storage. Each method throws if the device refuses. */
export interface KeyValueStorage {
  getString(key: string): string | undefined
  setString(key: string, value: string): void
  removeKey(key: string): void
  listKeys(): string[]
}

/** The device's secure storage. Secrets are base64 text. */
export interface SecretStorage {
  /** Resolves null if there is no entry, and rejects if the entry cannot be read. */
  readSecret(secretRef: string): Promise<string | null>
  writeSecret(secretRef: string, secret: string): Promise<void>
  deleteSecret(secretRef: string): Promise<void>
  listSecretRefs(): Promise<string[]>
}

export interface CodeScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean
  /** Called for each camera frame that holds a QR code, so many times a second. */
  onCodeScanned: (text: string) => void
  /** Called if the device has no camera or the camera fails. */
  onUnavailable: () => void
}

export interface CameraService {
  /** Never prompts. */
  hasPermission(): boolean
  /** Prompts if the system still allows it, and resolves whether the camera may be used. */
  requestPermission(): Promise<boolean>
  /** The live camera view. It fills its parent. */
  CodeScanner: ComponentType<CodeScannerProps>
}

/** Everything that depends on a native module. An entry point creates it and passes it to App. */
export interface Services {
  macLink: MacLink
  keyValueStorage: KeyValueStorage
  secretStorage: SecretStorage
  hapticEngine: HapticEngine
  camera: CameraService
  setKeepAwake: (isEnabled: boolean) => void
  openSystemSettings: () => void
}
