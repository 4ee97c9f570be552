import fc from 'fast-check'
import { CARD_GAP_PX, getCardLayout } from './card-layout'

const VIEWPORT = { left: 0, top: 0, right: 800, bottom: 600 }

function layOutCard({ x = 100, y, height = 300, viewport = VIEWPORT }) {
  const sentence = { left: 0, top: y, right: 800, bottom: y + 20 }
  return getCardLayout(sentence, { x, y }, { width: 380, height }, viewport)
}

test('puts the card below its sentence', () => {
  expect(layOutCard({ y: 100 })).toMatchObject({ y: 120 + CARD_GAP_PX, height: 300 })
})

test('puts the card above a sentence that is near the bottom', () => {
  expect(layOutCard({ y: 500 })).toMatchObject({ y: 200 - CARD_GAP_PX, height: 300 })
})

test('shrinks a tall card so that it does not cover its sentence', () => {
  const { y, height } = layOutCard({ y: 250, height: 500 })
  expect(y).toBe(270 + CARD_GAP_PX)
  expect(height).toBeLessThan(500)
})

test('keeps the card inside any viewport', () => {
  const edge = fc.integer({ min: 200, max: 1_000 })
  const viewports = fc.record({ left: fc.nat(100), top: fc.nat(100), right: edge, bottom: edge })
  const inputs = fc.record({ x: fc.nat(1_000), y: fc.nat(1_000), viewport: viewports })
  const property = fc.property(inputs, (input) => {
    const { x, y, width, height } = layOutCard(input)
    const { left, top, right, bottom } = input.viewport
    return x >= left && y >= top && x + width <= right && y + height <= bottom
  })
  fc.assert(property, { seed: 5 })
})
