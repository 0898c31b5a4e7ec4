import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { createServerData } from './server-data';

test('a change that is announced during the first load is fetched afterwards', async () => {
  const { queries } = createServerData({}, {});
  const answers = [];
  const observer = new QueryObserver(queries, {
    queryKey: ['cards'],
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
  });
  onTestFinished(observer.subscribe(() => {}));

  void queries.invalidateQueries({ queryKey: ['cards'] });
  answers[0]('before the change');
  await expect.poll(() => answers).toHaveLength(2);
  answers[1]('after the change');
  await expect.poll(() => observer.getCurrentResult()).toMatchObject({ data: 'after the change', isStale: false });
});
