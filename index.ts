import { registerApp } from './registerApp';
import { createDeviceServices } from './services/createDeviceServices';

registerApp(createDeviceServices());
