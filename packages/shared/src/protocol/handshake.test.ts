import fc from 'fast-check'
import { decodeBase64 } from './encoding'
import { deriveSessionKeys } from './session-keys'
import vectors from './test-support/protocol-vectors.json'
import {
  completeHandshake,
  createHandshakes,
  crypto,
  decodeJsonFrame,
  encodeJsonBody,
  getBody,
  identity,
} from './test-support/sessions'

function getChallengeOutcome(macIdentity) {
  const { phone, mac } = createHandshakes(macIdentity)
  const { replyFrame } = mac.handleFrame(getBody(phone.createHelloFrame()))
  return phone.handleChallenge(getBody(replyFrame)).outcome
}

describe('test vectors', () => {
  test('the hello matches', () => {
    const frame = createHandshakes().phone.createHelloFrame()
    expect(decodeJsonFrame(frame)).toEqual({ t: 'hello', v: 1, nonce: vectors.phoneNonceBase64 })
  })

  test('the challenge matches', () => {
    expect(decodeJsonFrame(completeHandshake().challengeFrame)).toEqual({
      t: 'challenge',
      v: 1,
      id: 'mac-1',
      nonce: vectors.macNonceBase64,
      proof: vectors.macProofBase64,
    })
  })

  test('the phone proof matches', () => {
    expect(decodeJsonFrame(completeHandshake().proofFrame)).toEqual({
      t: 'proof',
      proof: vectors.phoneProofBase64,
    })
  })

  test('the session key matches', () => {
    const nonces = [vectors.phoneNonceBase64, vectors.macNonceBase64].map(decodeBase64)
    const { sessionKey } = deriveSessionKeys(crypto, identity.secret, ...nonces)
    expect(Buffer.from(sessionKey).toString('hex')).toBe(vectors.sessionKeyHex)
  })
})

describe('the phone', () => {
  test('rejects a Mac with the expected id and another secret', () => {
    expect(getChallengeOutcome({ id: 'mac-1', secret: new Uint8Array(32) })).toBe('rejected')
  })

  test('does not count another Mac as a rejection', () => {
    expect(getChallengeOutcome({ id: 'mac-2', secret: new Uint8Array(32) })).toBe('otherMac')
  })

  test.each([
    ['mac-1', 'versionMismatch'],
    ['mac-2', 'otherMac'],
  ])('treats unsupportedVersion from %s as %s', (id, outcome) => {
    const body = encodeJsonBody({ t: 'unsupportedVersion', v: 2, id })
    expect(createHandshakes().phone.handleChallenge(body)).toEqual({ outcome })
  })

  test('treats arbitrary bytes as an unexpected frame', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (body) => {
        expect(createHandshakes().phone.handleChallenge(body).outcome).toBe('unexpectedFrame')
      }),
      { seed: 1 },
    )
  })
})

describe('the Mac', () => {
  test('answers another version with its own version and id', () => {
    const { replyFrame } = createHandshakes().mac.handleFrame(encodeJsonBody({ t: 'hello', v: 2 }))
    expect(decodeJsonFrame(replyFrame)).toEqual({ t: 'unsupportedVersion', v: 1, id: 'mac-1' })
  })

  test('rejects its own proof when a peer reflects it', () => {
    const { phone, mac } = createHandshakes()
    const { proof } = decodeJsonFrame(mac.handleFrame(getBody(phone.createHelloFrame())).replyFrame)
    expect(mac.handleFrame(encodeJsonBody({ t: 'proof', proof })).outcome).toBe('rejected')
  })

  test('rejects a proof before a hello', () => {
    const body = encodeJsonBody({ t: 'proof', proof: vectors.phoneProofBase64 })
    expect(createHandshakes().mac.handleFrame(body).outcome).toBe('rejected')
  })

  test('rejects a second hello', () => {
    const { phone, mac } = createHandshakes()
    mac.handleFrame(getBody(phone.createHelloFrame()))
    expect(mac.handleFrame(getBody(phone.createHelloFrame())).outcome).toBe('rejected')
  })

  test('rejects a nonce that is not 16 bytes', () => {
    const body = encodeJsonBody({ t: 'hello', v: 1, nonce: 'AAAA' })
    expect(createHandshakes().mac.handleFrame(body).outcome).toBe('rejected')
  })

  test('rejects arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.json(), (json) => {
        expect(createHandshakes().mac.handleFrame(Buffer.from(json)).outcome).toBe('rejected')
      }),
      { seed: 1 },
    )
  })
})
