import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { moduleIds } from '@contract/module-ids';
import '@/features';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { mayOpen } from '@/lib/parts/navigation-rules';
import { allParts, moduleById, partsFor } from '@/lib/parts/registry';

// It refuses to load on Android outside a development build.
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));

const paths = readdirSync(join(process.cwd(), 'app/(staff)/(screens)'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/^[_+]/.test(file))
  .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, '')}`);
const areaOf = (path) => path.split('/')[1];

const combinations = Array.from({ length: 2 ** moduleIds.length }, (_, bits) =>
  moduleIds.filter((_id, index) => bits & (1 << index)),
);

test.each([false, true])('every combination of modules gives a menu and screens that fit it (admin: %s)', (isAdmin) => {
  for (const modules of combinations) {
    const me = { modules, moduleViews: {}, user: { isAdmin } };
    const hidden = [...moduleIds.filter((id) => !modules.includes(id)), ...(isAdmin ? [] : ['admin'])];
    const inMenu = modules.filter((id) => moduleById(id).inMenu).map((id) => `/${id}`);

    expect(menuEntriesFor(me).map(({ href }) => href)).toEqual([
      '/',
      ...inMenu,
      '/settings',
      ...(isAdmin ? ['/admin'] : []),
    ]);
    expect(paths.filter((path) => !mayOpen(path, me))).toEqual(paths.filter((path) => hidden.includes(areaOf(path))));
    expect(partsFor(modules).flatMap(({ id }) => id ?? [])).toEqual(modules);
  }
});

test('every menu entry and admin entry has a screen, and every screen belongs to a module or to the core', () => {
  const menu = menuEntriesFor({ modules: moduleIds, moduleViews: {}, user: { isAdmin: true } });
  const adminEntries = allParts().flatMap((part) => part.adminEntries ?? []);
  expect([...menu, ...adminEntries].map(({ href }) => href).filter((href) => !paths.includes(href))).toEqual([]);
  expect(adminEntries.filter(({ href }) => areaOf(href) !== 'admin')).toEqual([]);

  const alwaysOn = ['', 'admin', 'settings', 'search', 'notifications'];
  expect(paths.filter((path) => ![...alwaysOn, ...moduleIds].includes(areaOf(path)))).toEqual([]);
});

test('the menu follows the company’s order and names', () => {
  const moduleViews = { documents: { options: {}, labels: { en: 'Handbook', de: 'Handbuch' } } };
  const titles = menuEntriesFor({ modules: ['documents', 'chat'], moduleViews, user: { isAdmin: false } }).map(
    ({ title }) => title,
  );
  expect(titles).toEqual(['Home', 'Handbook', 'Chats', 'Settings']);
});
