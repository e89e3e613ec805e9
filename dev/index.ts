import { deviceWidget } from '@/features/widget/deviceWidget';
import { registerWidgetRefresh } from '@/features/widget/registerWidgetRefresh';
import { Platform } from 'react-native';
import { registerApp } from '../registerApp';
import { createDevServices } from './createDevServices';
import { createFakeWidget } from './createFakeWidget';
import { getDevOptions } from './devOptions';

const homeWidget = Platform.OS === 'web' ? createFakeWidget(getDevOptions().widgetPlatform) : deviceWidget;
const servicesPromise = createDevServices(homeWidget);
registerApp(servicesPromise);
registerWidgetRefresh(homeWidget, servicesPromise);
