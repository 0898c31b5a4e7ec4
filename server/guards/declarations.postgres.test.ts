import { expect, inject, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { apiPrefix } from '@contract/kit/route';
import { openNode } from '@server/node';
import { readConfig } from '@server/platform/config';
import { freshStorage } from '@test/storage';
import { useServer } from '@test/test-server';

const server = useServer();

test('a route or event without a proper declaration stops the server', async () => {
  const node = await openNode(readConfig({ ...(await freshStorage(inject('storage'))), PORT: '0' }));
  onTestFinished(() => node.close());
  const route = { method: 'GET', path: '/extra', summary: '', access: 'person', module: 'news' };
  const event = { name: 'extra', summary: '', payload: z.object({}), module: 'news' };
  const startWith = (routeChanges, eventChanges) => {
    const routes = [{ route: { ...route, ...routeChanges } }];
    node.ctx.parts = [{ id: 'news', routes, events: [{ event: { ...event, ...eventChanges } }] }];
    return node.listen();
  };

  for (const fault of [{ access: undefined }, { access: 'public' }, { module: undefined }, { module: null }])
    await expect(startWith(fault)).rejects.toThrow('GET /extra must declare');
  for (const module of [undefined, null, 'chat'])
    await expect(startWith({}, { module })).rejects.toThrow('extra must declare');
  await expect(startWith()).resolves.toBeGreaterThan(0);
});

test('the OpenAPI document lists exactly the declared routes', async () => {
  const { paths } = await (await fetch(`${server.url}${apiPrefix}/openapi.json`)).json();
  const listed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const declared = server.ctx.parts
    .flatMap(({ routes }) => routes)
    .map(({ route }) => `${route.method} ${apiPrefix}${route.path.replace(/:(\w+)/g, '{$1}')}`);
  expect(listed.sort()).toEqual(declared.sort());
});
