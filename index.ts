import { deviceWidget } from './features/widget/deviceWidget';
import { registerApp } from './registerApp';
import { createDeviceServices } from './services/createDeviceServices';

registerApp(deviceWidget, createDeviceServices);
