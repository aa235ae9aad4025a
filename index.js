import { registerRootComponent } from 'expo';
import { App } from './App';
import { deviceServices } from './src/services';
import { getApiUrl } from './src/shared/config/apiUrl';

const services = { ...deviceServices, apiUrl: getApiUrl() };

registerRootComponent(() => <App services={services} />);
