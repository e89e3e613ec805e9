import { deviceWidget } from './features/widget/deviceWidget';
import { registerWidgetRefresh } from './features/widget/registerWidgetRefresh';
import { registerApp } from './registerApp';
import { createDeviceServices } from './services/createDeviceServices';

const servicesPromise = createDeviceServices(deviceWidget);
registerApp(servicesPromise);
registerWidgetRefresh(deviceWidget, servicesPromise);
