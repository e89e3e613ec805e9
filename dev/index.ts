import { Platform } from 'react-native';
import { deviceWidget } from '@/features/widget/deviceWidget';
import { registerApp } from '../registerApp';
import { createDevServices } from './createDevServices';
import { createFakeWidget } from './createFakeWidget';
import { getDevOptions } from './devOptions';

const homeWidget = Platform.OS === 'web' ? createFakeWidget(getDevOptions().widgetPlatform) : deviceWidget;
registerApp(homeWidget, createDevServices);
