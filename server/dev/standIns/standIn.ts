import type { Clock } from '@copriti/core/time';
import type { Router } from 'express';
import type { Environment } from '../../src/config';
import type { Scenario } from '../scenario';

export interface StandInContext {
  scenario: Scenario;
  clock: Clock;
}

/** An upstream service, answering in its real wire format. */
export interface StandIn {
  router: Router;
  /** The variables that point the server at `router`, which is mounted at `baseUrl`. */
  getEnvironment: (baseUrl: string) => Environment;
}
