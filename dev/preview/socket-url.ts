import type { SocketPath } from './rpc'

export function getSocketUrl(path: SocketPath): string {
  return `ws://${location.host}${path}`
}
