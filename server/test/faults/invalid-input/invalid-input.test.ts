import { inspect } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { setUpTestContext } from '../../support/context.ts';
import { listRoutes, type Route } from './contract.ts';
import { createRouteExamples, type Examples } from './examples.ts';
import { createFixture, type Fixture } from './fixture.ts';
import {
  buildValidRequest,
  encodeRequest,
  listMutatedRequests,
  type RequestValues,
} from './requests.ts';
import { buildRollbackApp, type RequestOutcome, type RollbackApp } from './rollback-app.ts';
import { UNKNOWN_ID } from './valid-values.ts';

const context = setUpTestContext();
let fixture: Fixture;
let foreignIds: Fixture['ids'];
let examplesByRoute: Record<string, Examples>;
let app: RollbackApp;

beforeAll(async () => {
  fixture = await createFixture(context);
  foreignIds = (await createFixture(context)).ids;
  examplesByRoute = await createRouteExamples(context, fixture);
  app = await buildRollbackApp(context);
});
afterAll(() => app.close());

function getValueSources({ operationId }: Route) {
  return { routeExamples: examplesByRoute[operationId] ?? {}, ids: fixture.ids, foreignIds };
}

function sendRequest(route: Route, values: RequestValues) {
  const isCaretakerRoute = typeof route.access === 'object' && !route.access.includes('admin');
  const { identity } = isCaretakerRoute ? fixture.caretaker : fixture.admin;
  return app.sendRequest(encodeRequest(route, values, identity.sessionToken));
}

function findViolation({ statusCode, body, writes }: RequestOutcome, replacement: unknown) {
  const ids = Object.values(foreignIds);
  const foreignWrite = writes.find(({ rowText }) => ids.some(id => rowText.includes(id)));

  if (statusCode >= 500) {
    return `returned status ${statusCode}`;
  }
  if (statusCode >= 400 && writes[0]) {
    return `returned status ${statusCode} but wrote to ${writes[0].tableName}`;
  }
  if (foreignWrite) {
    return `wrote an id of another building to ${foreignWrite.tableName}`;
  }
  if (ids.some(id => id !== replacement && body.includes(id))) {
    return 'returned a record of another building';
  }
  return undefined;
}

describe.each(listRoutes())('$method $path', route => {
  // If a new route fails here, add its record to fixture.ts or its values to examples.ts.
  it('accepts the request from which the invalid ones are derived', async () => {
    const { statusCode, body } = await sendRequest(
      route,
      buildValidRequest(route, getValueSources(route)),
    );

    expect(statusCode, body).toBeLessThan(300);
  });

  it('has no server error, partial write or cross-building access when one field is replaced', async () => {
    const violations: string[] = [];

    for (const { fieldPath, replacement, value } of listMutatedRequests(
      route,
      getValueSources(route),
    )) {
      const violation = findViolation(await sendRequest(route, value), replacement);
      if (violation) {
        violations.push(`${fieldPath} = ${inspect(replacement).slice(0, 60)} ${violation}`);
      }
    }

    expect(violations).toEqual([]);
  });

  it.each(route.parameters.filter(parameter => parameter.in === 'path'))(
    'returns 404 when $name belongs to another building',
    async ({ name }) => {
      const sources = getValueSources(route);
      const foreignId = buildValidRequest(route, { ...sources, ids: foreignIds })[name];

      const { statusCode } = await sendRequest(route, {
        ...buildValidRequest(route, sources),
        [name]: foreignId,
      });

      expect(statusCode).toBe(404);
    },
  );
});

describe.each(
  listRoutes().filter(
    route => route.method.toUpperCase() === 'GET' && typeof route.access === 'object',
  ),
)('GET $path', route => {
  it('answers for an id of another building as it does for an unknown id', async () => {
    const foreignIdValues: unknown[] = Object.values(foreignIds);
    const foreignRequests = listMutatedRequests(route, getValueSources(route)).filter(
      ({ replacement }) => foreignIdValues.includes(replacement),
    );
    const leakingFields: string[] = [];

    for (const { fieldPath, replacement, value } of foreignRequests) {
      const replaceId = (text: string) => text.replaceAll(String(replacement), UNKNOWN_ID);
      const foreignOutcome = await sendRequest(route, value);
      const unknownOutcome = await sendRequest(route, JSON.parse(replaceId(JSON.stringify(value))));
      if (replaceId(foreignOutcome.body) !== unknownOutcome.body) {
        leakingFields.push(fieldPath);
      }
    }

    expect(leakingFields).toEqual([]);
  });
});
