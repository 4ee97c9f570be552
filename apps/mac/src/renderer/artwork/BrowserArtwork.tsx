import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Cursor from './Cursor'
import Shape from './Shape'

const pages = {
  article: (
    <>
      <path d="M88 70h150M88 90h28M88 112h150M88 132h84" stroke="var(--divider)" />
      <path d="M130 90h108" stroke="var(--red)" />
    </>
  ),
  signIn: (
    <>
      <path d="M116 70h94M138 132h50" stroke="var(--divider)" />
      <path d="M122 96h82" stroke="var(--blue)" strokeWidth={20} />
    </>
  ),
}

/** A browser window, with the cursor on a false sentence or on a sign-in button. */
export default function BrowserArtwork({ page }: { page: keyof typeof pages }): ReactNode {
  return (
    <Artwork>
      <Shape level="uncertain" x={-2} y={52} size={112} />
      <Shape level="true" x={196} y={-3} size={128} />
      <g stroke="var(--text)" strokeWidth={3} strokeLinecap="round">
        <rect x={68} y={26} width={190} height={127} rx={10} fill="var(--card)" />
        <path d="M68 50h190" />
        <path d="M83 38h0m11 0h0m11 0h0" strokeWidth={6} />
        <g strokeWidth={7}>{pages[page]}</g>
      </g>
      <Shape level="false" x={242} y={104} size={55} />
      <Cursor
        transform="translate(186 92) scale(.7)"
        fill="var(--text)"
        stroke="var(--card)"
        strokeWidth={8}
        paintOrder="stroke"
      />
    </Artwork>
  )
}
