import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import App from './src/App'
import { createNativeServices } from './src/services/native/native-services'

const services = createNativeServices()

function Root() {
  return createElement(App, { services })
}

// The iOS and Android projects start the component by this name.
AppRegistry.registerComponent('Tellpad', () => Root)
