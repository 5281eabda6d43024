import { registerRootComponent } from 'expo'
import App from './src/App'
import { followReleases } from './src/store/releases'

registerRootComponent(App)
followReleases()
