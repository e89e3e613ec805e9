import { MINUTE_MS } from '@copriti/core/time';
import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/parseInput';
import { listScenarioNames, readScenario } from './scenario';
import { faultSchema } from './standIns/injectFault';
import { type DevContext, startScenario } from './startScenario';

function renderScenarioPage(activeName: string): string {
  const rows = listScenarioNames().map(
    (name) => `<p><button name="name" value="${name}">${name}</button> ${readScenario(name).description}</p>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Copriti scenarios</title>
    <h1>Scenario: ${activeName}</h1><p>Choose one, then reload the app.</p>
    <form method="post" action="/dev/scenario">${rows.join('')}</form>
    <p><a href="/dev/mails">Feedback inbox</a></p>`;
}

/** The application of the active scenario, behind the `/dev` routes that control it. */
export async function createDevApp(initialScenarioName: string, context: DevContext): Promise<Express> {
  let run = await startScenario(initialScenarioName, context);

  const controlRouter = express
    .Router()
    .use(express.json(), express.urlencoded())
    .get('/', (_request, response) => response.send(renderScenarioPage(run.scenarioName)))
    .get('/state', (_request, response) => response.json({ runId: run.runId, now: run.clock.getTime() }))
    .get('/requests/:standInName', (request, response) =>
      response.json(run.standIns.listRequestUrls(request.params.standInName)),
    )
    .get('/pushes', (_request, response) => response.json(run.standIns.listPushes()))
    .get('/mails', (_request, response) => response.json(run.standIns.listMails()))
    .post('/scenario', async (request, response) => {
      const { name } = parseInput(z.object({ name: z.enum(listScenarioNames()) }), request.body);
      await run.close();
      run = await startScenario(name, context);
      response.redirect(303, '/dev');
    })
    .post('/clock', (request, response) => {
      const { advanceMinutes } = parseInput(z.object({ advanceMinutes: z.number() }), request.body);
      run.clock.advanceTime(advanceMinutes * MINUTE_MS);
      response.sendStatus(204);
    })
    .post('/fault', (request, response) => {
      const { standInName, fault } = parseInput(
        z.object({ standInName: z.string(), fault: faultSchema }),
        request.body,
      );
      run.standIns.setFault(standInName, fault);
      response.sendStatus(204);
    })
    .post('/jobs', async (_request, response) => {
      await run.application.jobRunner.runJobsOnce();
      response.sendStatus(204);
    });

  // Only the browser preview needs CORS; a phone does not.
  return express()
    .use(cors())
    .use('/dev', controlRouter)
    .use('/accuracy{.json}', async (_request, _response, next) => {
      if (!context.usesLiveWeather) await run.seedAccuracyHistory();
      next();
    })
    .use((request, response, next) => void run.application.app(request, response, next));
}
