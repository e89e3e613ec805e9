export * from './renderSentence';
export * from './types';
export * from './variantIndex';
