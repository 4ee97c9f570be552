import { generateKeyPairSync, sign } from 'node:crypto'

const HEADER = { alg: 'RS256', kid: 'stub-key' }
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 })

export const JSON_WEB_KEY_SET = { keys: [{ ...publicKey.export({ format: 'jwk' }), ...HEADER }] }

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url')
}

export function createIdToken(claims: object, hasValidSignature: boolean): string {
  const signingInput = `${encodeSegment(HEADER)}.${encodeSegment(claims)}`
  const signedText = hasValidSignature ? signingInput : 'another token'
  const signature = sign('sha256', Buffer.from(signedText), privateKey)
  return `${signingInput}.${signature.toString('base64url')}`
}
