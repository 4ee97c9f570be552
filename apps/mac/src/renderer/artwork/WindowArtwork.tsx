import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Cursor from './Cursor'
import Shape from './Shape'

function drawCursor(x: number, y: number): ReactNode {
  return (
    <Cursor
      transform={`translate(${x} ${y}) scale(.66)`}
      fill="var(--text)"
      stroke="var(--card)"
      strokeWidth={8}
      paintOrder="stroke"
    />
  )
}

function drawSwitchList(isOn: boolean): ReactNode {
  return (
    <>
      <path d="M88 68h70M206 68h18M88 134h84" stroke="var(--divider)" />
      <path d="M88 101h62" />
      <path d="M194 101h22" stroke={isOn ? 'var(--green)' : 'var(--text-muted)'} strokeWidth={28} />
      <circle cx={isOn ? 216 : 194} cy={101} r={10} fill="var(--card)" stroke="none" />
      {!isOn && drawCursor(216, 107)}
    </>
  )
}

const contents = {
  article: (
    <>
      <path d="M88 70h150M88 91h28M88 112h134M88 133h70" stroke="var(--divider)" />
      <path d="M130 91h108" stroke="var(--red)" />
      {drawCursor(190, 94)}
    </>
  ),
  signIn: (
    <>
      <path d="M116 70h94M143 128h40" stroke="var(--divider)" />
      <path d="M122 99h82" stroke="var(--blue)" strokeWidth={22} />
      {drawCursor(196, 102)}
    </>
  ),
  switchOff: drawSwitchList(false),
  switchOn: drawSwitchList(true),
}

/** Another app's window, with the cursor on a false sentence, a sign-in button or a switch. */
export default function WindowArtwork({ content }: { content: keyof typeof contents }): ReactNode {
  return (
    <Artwork>
      <Shape level="uncertain" x={-2} y={52} size={112} />
      <Shape level="true" x={196} y={-3} size={128} />
      <g stroke="var(--text)" strokeWidth={3} strokeLinecap="round">
        <rect x={68} y={26} width={190} height={127} rx={10} fill="var(--card)" />
        <path d="M68 50h190" />
        <path d="M83 38h0m11 0h0m11 0h0" strokeWidth={6} />
        <g strokeWidth={7}>{contents[content]}</g>
      </g>
      <Shape level="false" x={242} y={104} size={55} />
    </Artwork>
  )
}
