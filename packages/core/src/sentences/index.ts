export * from './renderSentence';
export * from './townPhrase';
export * from './types';
export * from './variantIndex';
