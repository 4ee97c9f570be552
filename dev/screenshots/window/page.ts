// Renders the scenario that the `scenario` query parameter names.
import { renderWindow } from '../../../apps/mac/src/renderer/render-window'
import { createWindowState, FakeWindowApi } from '../../fakes/window-api'
import { scenarios } from './scenarios'

const scenarioName = new URLSearchParams(location.search).get('scenario') ?? ''
const scenario = scenarios[scenarioName]
if (!scenario) throw new Error(`Unknown scenario "${scenarioName}"`)

const api = new FakeWindowApi(createWindowState(scenario.changes))
if (scenario.rejectingMethod) {
  api[scenario.rejectingMethod] = () => Promise.reject<never>(new Error('rejected by the scenario'))
}
renderWindow(document.body.appendChild(document.createElement('div')), api)
