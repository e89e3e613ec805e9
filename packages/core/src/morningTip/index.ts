export * from './renderMorningTip';
