import { CACHE_CHARACTERS, serializeNewest } from './offlineCache';

const reply = (name, dataUpdatedAt, share) => ({
  queryKey: [name],
  state: { dataUpdatedAt, data: 'x'.repeat(CACHE_CHARACTERS * share) },
});

test('the device keeps the newest replies that fit', () => {
  const queries = [
    reply('old', 1, 0.4),
    reply('huge', 4, 2),
    reply('new', 3, 0.4),
    reply('recent', 2, 0.4),
  ];
  const { clientState } = JSON.parse(
    serializeNewest({ clientState: { queries } }),
  );
  expect(clientState.queries.flatMap(({ queryKey }) => queryKey)).toEqual([
    'new',
    'recent',
  ]);
});
