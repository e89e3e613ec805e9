import type { AlertPeriod } from '../../alerts';
import type { Hour } from '../../forecast';
import type { SentenceParameters } from '../../sentences';
import type { AdviceSentenceKey } from '../catalog/today';
import type { Clothing } from '../clothing';
import type { AdviceInput } from '../types';
import type { DayPeriod } from './dayPeriod';

export interface SituationContext extends AdviceInput, Clothing {
  /** The remaining waking hours of the advice date: consecutive and never empty. */
  hours: readonly Hour[];
  dayPeriod: DayPeriod;
}

export interface Situation {
  sentenceKey: AdviceSentenceKey;
  parameters?: SentenceParameters;
  isWarning?: boolean;
  alert?: AlertPeriod;
}
