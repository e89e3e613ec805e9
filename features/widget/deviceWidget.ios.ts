export { iosWidget as deviceWidget } from './ios/iosWidget';
