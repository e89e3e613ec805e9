// Metro takes deviceWidget.ios.ts for iOS, so each bundle holds only its own platform's widget library.
export { androidWidget as deviceWidget } from './android/androidWidget';
