import { registerRootComponent } from 'expo';

import { App } from './App';
import { createDeviceServices, defineLocationTask } from './src/device';

const services = createDeviceServices();

defineLocationTask(services);

registerRootComponent(function PhoneApp() {
  return <App services={services} />;
});
