import type { SecretStorage } from '../../apps/mobile/src/services/types'

export class FakeSecretStorage implements SecretStorage {
  readonly secrets = new Map<string, string>()
  /** The methods that reject instead of running. */
  readonly failingMethods = new Set<keyof SecretStorage>()

  async readSecret(secretRef: string): Promise<string | null> {
    await this.rejectIfFailing('readSecret')
    return this.secrets.get(secretRef) ?? null
  }

  async writeSecret(secretRef: string, secret: string): Promise<void> {
    await this.rejectIfFailing('writeSecret')
    this.secrets.set(secretRef, secret)
  }

  async deleteSecret(secretRef: string): Promise<void> {
    await this.rejectIfFailing('deleteSecret')
    this.secrets.delete(secretRef)
  }

  async listSecretRefs(): Promise<string[]> {
    await this.rejectIfFailing('listSecretRefs')
    return [...this.secrets.keys()]
  }

  private rejectIfFailing(method: keyof SecretStorage): Promise<void> {
    if (!this.failingMethods.has(method)) return Promise.resolve()
    return Promise.reject(new Error(`${method} is in failingMethods`))
  }
}
