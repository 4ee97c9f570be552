import type { ReactNode } from 'react'
import WindowArtwork from '../artwork/WindowArtwork'
import Card from '../ui/Card'
import Headline from '../ui/Headline'
import Progress from '../ui/Progress'
import Steps from '../ui/Steps'
import View from '../ui/View'

interface Props {
  onBack: () => void
  onCancel: () => void
}

export default function SignInWaitView({ onBack, onCancel }: Props): ReactNode {
  return (
    <View
      title="Sign in with ChatGPT"
      onBack={onBack}
      footer={<Progress label="Waiting for the browser…" onCancel={onCancel} />}
    >
      <Headline artwork={<WindowArtwork content="signIn" />} title="Finish in your browser">
        ChatGPT’s sign-in page is open there. Tellpad never sees your password.
      </Headline>
      <Card>
        <Steps>
          <li>
            Sign in with a <b>Plus</b> or <b>Pro</b> account
          </li>
          <li>
            Let <b>Tellpad</b> use your plan
          </li>
        </Steps>
      </Card>
    </View>
  )
}
