import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from './statementCache';

function createTestCache() {
  const preparedSources: string[] = [];
  const finalizedSources: string[] = [];
  const cache = createStatementCache(async (source) => {
    preparedSources.push(source);
    let boundParameters;
    return {
      async execute(parameters) {
        boundParameters = parameters;
        await Promise.resolve();
        if (parameters[0] === 'invalid') throw new Error('constraint failed');
        return [boundParameters];
      },
      finalize: async () => void finalizedSources.push(source),
    };
  });
  return { cache, preparedSources, finalizedSources };
}

test('a repeated statement is prepared once and runs with its new parameters', async () => {
  const { cache, preparedSources } = createTestCache();
  await cache.query('select ?', [1]);
  expect(await cache.query('select ?', [2])).toEqual([[2]]);
  expect(preparedSources).toEqual(['select ?']);
});

test('overlapping queries do not share a statement, and only one stays cached', async () => {
  const { cache, finalizedSources } = createTestCache();
  await cache.query('select ?', [0]);
  const results = await Promise.all([cache.query('select ?', [1]), cache.query('select ?', [2])]);
  expect(results).toEqual([[[1]], [[2]]]);
  expect(finalizedSources).toEqual(['select ?']);
});

test('a failed statement is finalized and prepared again', async () => {
  const { cache, preparedSources, finalizedSources } = createTestCache();
  await expect(cache.query('insert', ['invalid'])).rejects.toThrow('constraint failed');
  await cache.query('insert', [1]);
  expect(finalizedSources).toEqual(['insert']);
  expect(preparedSources).toEqual(['insert', 'insert']);
});

test('a full cache finalizes its least recently used statement', async () => {
  const { cache, finalizedSources } = createTestCache();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1) {
    await cache.query(`select ${index}`, []);
  }
  await cache.query('select 0', []);
  await cache.query('select null', []);
  expect(finalizedSources).toEqual(['select 1']);
});
