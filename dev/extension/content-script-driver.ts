import type { Page } from 'playwright-core'

/**
 * Evaluates `expression` in the content script's isolated world, in the top frame of `page`.
 * Resolves with undefined if no content script has been injected there.
 */
export async function evaluateInContentScript(page: Page, expression: string): Promise<unknown> {
  const session = await page.context().newCDPSession(page)
  try {
    const { frameTree } = await session.send('Page.getFrameTree')
    let contextId: number | undefined
    session.on('Runtime.executionContextCreated', ({ context }) => {
      const isTopFrame = context.auxData?.frameId === frameTree.frame.id
      if (isTopFrame && context.name === 'Tellpad') contextId = context.id
    })
    await session.send('Runtime.enable')
    if (contextId === undefined) return undefined

    const options = { contextId, expression, awaitPromise: true, returnByValue: true }
    const { result, exceptionDetails } = await session.send('Runtime.evaluate', options)
    if (exceptionDetails) throw new Error(exceptionDetails.exception?.description)
    return result.value
  } finally {
    await session.detach()
  }
}
