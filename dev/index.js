import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { DevMenu } from './menu/DevMenu';

// Loaded on demand, because several device adapters fail at import in a browser.
const { services } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

registerRootComponent(() => (
  <App services={services}>
    <DevMenu />
  </App>
));
