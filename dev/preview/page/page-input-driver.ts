import type { InputAction, InputDriver } from '../../../apps/mac/src/gestures/input-action'

const MAX_ZOOM = 3
const SMART_ZOOM = 1.5

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}

/** Applies the recognizer's actions to a page and a drawn cursor, as macOS would to a browser. */
export class PageInputDriver implements InputDriver {
  private x = 24
  private y = 24
  private zoom = 1

  constructor(
    private readonly page: Window,
    private readonly cursor: SVGElement,
  ) {
    this.drawCursor()
  }

  performAction(action: InputAction): void {
    switch (action.type) {
      case 'move':
        return this.moveCursor(action.dx, action.dy)
      case 'button':
        this.cursor.classList.toggle('pressed', action.isDown)
        return
      case 'scroll':
        this.page.scrollBy(-action.dx, -action.dy)
        return this.moveCursor(0, 0)
      case 'magnify':
        return this.setZoom(this.zoom * (1 + action.delta))
      case 'system':
        if (action.command === 'smartZoom') this.setZoom(this.zoom > 1 ? 1 : SMART_ZOOM)
    }
  }

  private moveCursor(dx: number, dy: number): void {
    this.x = clampValue(this.x + dx, 0, this.page.innerWidth - 1)
    this.y = clampValue(this.y + dy, 0, this.page.innerHeight - 1)
    this.drawCursor()
    this.page.inPageExtension?.moveCursor(this.x, this.y)
  }

  private drawCursor(): void {
    this.cursor.style.translate = `${this.x}px ${this.y}px`
  }

  private setZoom(zoom: number): void {
    this.zoom = clampValue(zoom, 1, MAX_ZOOM)
    this.page.document.body.style.zoom = String(this.zoom)
  }
}
