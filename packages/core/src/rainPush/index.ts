export * from './renderRainPush';
