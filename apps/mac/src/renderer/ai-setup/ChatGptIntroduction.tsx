import type { ReactNode } from 'react'
import Headline from '../ui/Headline'

export default function ChatGptIntroduction(): ReactNode {
  return (
    <Headline eyebrow="Plus or Pro" title="Use the plan you have">
      ChatGPT searches the web to check the paragraph under your cursor. Checks count toward your
      plan’s limits.
    </Headline>
  )
}
