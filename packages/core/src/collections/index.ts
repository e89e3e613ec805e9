export * from './aggregates';
export * from './cyclicItem';
