import Laptop from 'lucide-react-native/icons/laptop'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactElement } from 'react'
import IconList from '../ui/IconList'
import Section from '../ui/Section'

const REQUIREMENTS = [
  { icon: Laptop, text: 'The Tellpad app on your Mac' },
  { icon: Wifi, text: 'Both on the same Wi-Fi' },
  { icon: ShieldCheck, text: 'Accessibility allowed on the Mac' },
]

export default function Requirements(): ReactElement {
  return (
    <Section title="You need">
      <IconList items={REQUIREMENTS} />
    </Section>
  )
}
