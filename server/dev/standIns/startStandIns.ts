import express from 'express';
import type { Environment } from '../../src/config';
import { listenOnLoopback } from '../listenOnLoopback';
import { createBulletinStandIn } from './alerts/bulletinStandIn';
import { createMeteoalarmStandIn } from './alerts/meteoalarmStandIn';
import { type Fault, injectFault } from './injectFault';
import { createMetarStandIn } from './metarStandIn';
import { createOpenMeteoStandIn } from './openMeteo/openMeteoStandIn';
import { createPushRelayStandIn, type DevicePush } from './pushRelayStandIn';
import { createRadarStandIn } from './radar/radarStandIn';
import { type ReceivedMail, startSmtpStandIn } from './smtpStandIn';
import type { StandIn, StandInContext } from './standIn';

type StandInFactories = Record<string, (context: StandInContext) => StandIn>;

const WEATHER_SOURCES: StandInFactories = {
  openMeteo: createOpenMeteoStandIn,
  radar: createRadarStandIn,
  bulletin: createBulletinStandIn,
  meteoalarm: createMeteoalarmStandIn,
  metar: createMetarStandIn,
};

export interface StandIns {
  /** Each stand-in is mounted at `<url>/<name>`. */
  url: string;
  environment: Environment;
  setFault: (name: string, fault: Fault) => void;
  listRequestUrls: (name: string) => string[];
  listPushes: () => DevicePush[];
  listMails: () => ReceivedMail[];
  close: () => void;
}

export async function startStandIns(
  context: StandInContext,
  { usesLiveWeather = false } = {},
): Promise<StandIns> {
  const app = express();
  const { url, close } = await listenOnLoopback(app);
  const faults = { ...context.scenario.faults };
  const smtp = await startSmtpStandIn(() => faults.smtp);
  const environment = { ...smtp.environment };
  const requestUrls: string[] = [];

  app.use((request, _response, next) => {
    requestUrls.push(url + request.originalUrl);
    next();
  });
  const pushRelay = createPushRelayStandIn();
  // The relay stays in place when the real weather sources are used.
  const factories: StandInFactories = {
    ...(!usesLiveWeather && WEATHER_SOURCES),
    pushRelay: () => pushRelay,
  };
  for (const [name, createStandIn] of Object.entries(factories)) {
    const standIn = createStandIn(context);
    app.use(
      `/${name}`,
      injectFault(() => faults[name]),
      standIn.router,
    );
    Object.assign(environment, standIn.getEnvironment(`${url}/${name}`));
  }

  return {
    url,
    environment,
    setFault(name, fault) {
      faults[name] = fault;
    },
    listRequestUrls: (name) => requestUrls.filter((requestUrl) => requestUrl.startsWith(`${url}/${name}`)),
    listPushes: pushRelay.listPushes,
    listMails: smtp.listMails,
    close() {
      close();
      smtp.close();
    },
  };
}
