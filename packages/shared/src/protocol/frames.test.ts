import fc from 'fast-check'
import { encodeFrame, encodeUint32, FrameDecoder } from './frames'

const convertToArrays = (bodies) => bodies.map((body) => Array.from(body))

test('any chunking of a byte stream gives the same frames', () => {
  const bodiesArbitrary = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300 }))
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 })
  fc.assert(
    fc.property(bodiesArbitrary, chunkSizesArbitrary, (bodies, chunkSizes) => {
      const decoder = new FrameDecoder()
      const decodedBodies = []
      let stream = Buffer.concat(bodies.map((body) => encodeFrame(body)))
      for (let index = 0; stream.length > 0; index++) {
        const chunkSize = chunkSizes[index % chunkSizes.length]
        decodedBodies.push(...decoder.decodeChunk(stream.subarray(0, chunkSize)).bodies)
        stream = stream.subarray(chunkSize)
      }
      expect(convertToArrays(decodedBodies)).toEqual(convertToArrays(bodies))
    }),
    { seed: 1 },
  )
})

test('a body of 16,384 bytes is accepted', () => {
  const { bodies } = new FrameDecoder().decodeChunk(encodeFrame(new Uint8Array(16_384)))
  expect(bodies.map((body) => body.length)).toEqual([16_384])
})

test.each([0, 16_385, 0xffffffff])(
  'a length of %i is invalid before its body arrives',
  (length) => {
    expect(new FrameDecoder().decodeChunk(encodeUint32(length)).hasInvalidLength).toBe(true)
  },
)

test('frames before an invalid length are still returned', () => {
  const chunk = Buffer.concat([encodeFrame(Uint8Array.of(7)), encodeUint32(0)])
  expect(convertToArrays(new FrameDecoder().decodeChunk(chunk).bodies)).toEqual([[7]])
})
