export * from './feedbackInput';
