import { createMacNames } from './mac-names'

test('a short name with an emoji is kept', () => {
  expect(createMacNames('Sofa Mac 💻')).toEqual({
    macName: 'Sofa Mac 💻',
    serviceName: 'Sofa Mac 💻',
  })
})

test.each([
  ['a', 63],
  ['é', 31],
  ['맥', 21],
  ['💻', 15],
])('a long name of %s has a service name of %i whole characters', (character, expectedCount) => {
  expect(createMacNames(character.repeat(100))).toEqual({
    macName: character.repeat(64),
    serviceName: character.repeat(expectedCount),
  })
})

test('a blank name becomes Mac', () => {
  expect(createMacNames('  ')).toEqual({ macName: 'Mac', serviceName: 'Mac' })
})
