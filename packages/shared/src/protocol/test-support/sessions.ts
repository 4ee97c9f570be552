import * as nodeCrypto from 'node:crypto'
import { createCryptoProvider, decodeBase64, MacHandshake, PhoneHandshake } from '..'
import vectors from './protocol-vectors.json'

export const crypto = createCryptoProvider(nodeCrypto)
export const identity = { id: 'mac-1', secret: decodeBase64(vectors.secretBase64) }

export const getBody = (frame) => frame.subarray(4)
export const decodeJsonFrame = (frame) => JSON.parse(Buffer.from(getBody(frame)).toString())
export const encodeJsonBody = (value) => Buffer.from(JSON.stringify(value))

const createCryptoWithNonce = (nonce) => ({
  ...crypto,
  generateRandomBytes: () => decodeBase64(nonce),
})

/** Both sides of a handshake, with the nonces of the test vectors. */
export function createHandshakes(macIdentity = identity) {
  return {
    phone: new PhoneHandshake(createCryptoWithNonce(vectors.phoneNonceBase64), identity),
    mac: new MacHandshake(createCryptoWithNonce(vectors.macNonceBase64), macIdentity),
  }
}

export function completeHandshake() {
  const { phone, mac } = createHandshakes()
  const challengeFrame = mac.handleFrame(getBody(phone.createHelloFrame())).replyFrame
  const { proofFrame, channel: phoneChannel } = phone.handleChallenge(getBody(challengeFrame))
  const macChannel = mac.handleFrame(getBody(proofFrame)).channel
  return { challengeFrame, proofFrame, phoneChannel, macChannel }
}
