import type { ReactNode } from 'react'
import VerdictArtwork from '../artwork/VerdictArtwork'
import Headline from '../ui/Headline'

export default function ChatGptIntroduction(): ReactNode {
  return (
    <Headline
      isCompact
      artwork={<VerdictArtwork />}
      eyebrow="Plus or Pro"
      title="Use the plan you have"
    >
      Tellpad sends the paragraph under your cursor to OpenAI, which searches the web to check it.
      Checks count toward your plan’s limits.
    </Headline>
  )
}
