import { formatPairingCode } from '@tellpad/shared/protocol'
import { fireEvent, screen } from '@testing-library/react-native'
import { createSamplePayload } from '../../../../dev/fakes/paired-mac'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

const MS_PER_HOUR = 3_600_000

let app
beforeEach(() => {
  app = new AppDriver()
})

describe('with three Macs', () => {
  beforeEach(async () => {
    await app.launchApp(
      { id: 'studio', name: 'Studio', connectedDaysAgo: 1 },
      { id: 'lounge', name: 'Lounge', connectedDaysAgo: 3 },
      { id: 'office', name: 'Office' },
    )
    await app.acceptConnection()
    await app.chooseMenuItem('Paired Macs')
  })

  test.each([
    ['Studio', 'Connected now'],
    ['Lounge', 'Last connected 3 days ago'],
    ['Office', 'Never connected'],
  ])('the row of %s reads "%s"', (name, status) => {
    expect(screen.getByRole('button', { name })).toHaveTextContent(name + status)
  })

  test('tapping another Mac connects to it', async () => {
    await app.pressButton('Lounge')
    expect(app.services.macLink.targets.at(-1).id).toBe('lounge')
    expect(screen.getByText('Finding your Mac')).toBeVisible()
  })

  test('Connect after Cancel returns to the Mac that was tapped', async () => {
    await app.pressButton('Lounge')
    await app.pressButton('Cancel')
    await app.pressButton('Connect')
    expect(app.services.macLink.targets.map(({ id }) => id)).toEqual(['studio', 'lounge', 'lounge'])
  })

  test('"Last connected" counts from the end of a long session', async () => {
    jest.setSystemTime(Date.now() + 5 * MS_PER_HOUR)
    await app.setLinkState('reconnecting')
    expect(screen.getByText('Last connected less than a minute ago')).toBeVisible()
  })

  test('tapping the connected Mac returns to its session', async () => {
    await app.pressButton('Studio')
    expect(screen.getByLabelText('Connected')).toBeVisible()
  })

  test('the end of a swipe does not count as a tap', async () => {
    fireEvent(screen.getByText('Lounge'), 'swipeableOpenStartDrag')
    await app.pressButton('Lounge')
    expect(app.services.macLink.targets.at(-1).id).toBe('studio')
  })

  test('deleting another Mac keeps the session', async () => {
    await app.pressSwipeDelete('Lounge')
    expect(screen.queryByText('Lounge')).toBeNull()
    expect(app.services.macLink.state).toBe('connected')
  })

  test('a screen reader deletes a Mac with an action', async () => {
    await app.performAction(screen.getByRole('button', { name: 'Office' }), 'delete')
    expect(screen.queryByText('Office')).toBeNull()
  })

  test('cancelling the deletion of the connected Mac keeps it', async () => {
    await app.pressSwipeDelete('Studio')
    await app.pressButton('Cancel')
    expect(screen.getByText('Connected now')).toBeVisible()
  })

  test('deleting the connected Mac ends the session and starts no other', async () => {
    await app.pressSwipeDelete('Studio')
    await app.pressButton('Delete')
    await app.pressButton('Back')
    expect(app.services.macLink.state).toBe('idle')
    expect(screen.getByText('Not connected')).toBeVisible()
  })

  test('a failed deletion is shown and the Mac stays listed', async () => {
    app.services.secretStorage.failingMethods.add('deleteSecret')
    await app.pressSwipeDelete('Lounge')
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete that Mac/)
    expect(screen.getByText('Lounge')).toBeVisible()
  })

  test('a connection that cannot be saved is shown and stays open', async () => {
    app.services.keyValueStorage.failingMethods.add('setString')
    await app.acceptConnection()
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save this connection/)
    expect(screen.getByText('Connected now')).toBeVisible()
  })

  test('Add Mac keeps the session while scanning', async () => {
    await app.pressButton('Add Mac')
    expect(app.services.macLink.state).toBe('connected')
  })

  test('Add Mac connects to the scanned Mac', async () => {
    await app.pressButton('Add Mac')
    await app.scanText(formatPairingCode(createSamplePayload({ id: 'kitchen', name: 'Kitchen' })))
    expect(app.services.macLink.targets.at(-1).id).toBe('kitchen')
    expect(screen.getByText('Finding your Mac')).toBeVisible()
  })
})

test('a 64-character name is shown in full', async () => {
  const name = 'M'.repeat(64)
  await app.launchApp({ name })
  await app.pressButton('Paired Macs')
  expect(screen.getByText(name)).not.toHaveProp('numberOfLines')
})

test('the empty list offers to pair', async () => {
  await app.launchApp({ name: 'Studio' })
  await app.pressButton('Paired Macs')
  await app.pressSwipeDelete('Studio')
  await app.pressButton('Pair with Mac')
  expect(screen.getByText('Scan the code')).toBeVisible()
})

describe('an unreadable record', () => {
  beforeEach(async () => {
    app.services.keyValueStorage.setString('mac/damaged', '{')
    await app.launchApp({})
    await app.pressButton('Paired Macs')
  })

  test('offers a re-scan', async () => {
    await app.pressButton('Unknown Mac')
    expect(screen.getByText('Scan the code')).toBeVisible()
  })

  test('keeps its notice after another Mac connects', async () => {
    await app.acceptConnection()
    expect(screen.getByRole('alert')).toHaveTextContent(/Update Tellpad, or pair it again/)
  })

  test('can be deleted', async () => {
    await app.pressSwipeDelete('Unknown Mac')
    expect(app.services.keyValueStorage.listKeys()).toEqual(['mac/studio'])
  })
})
