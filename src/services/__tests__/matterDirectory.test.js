import { buildMatter } from '../../../dev/testing/matterFixtures';
import { createMatterSearch, EMPTY_DIRECTORY, syncDirectory } from '../matterDirectory';

const createStubHttp = pagesByCursor => ({
  get: async (_path, { cursor }) => pagesByCursor[cursor],
});
const getIds = matters => matters.map(matter => matter.id);

test('a first sync reads every page and puts the latest change first', async () => {
  const http = createStubHttp({
    null: { items: [{ id: 'a' }, { id: 'b' }], cursor: 'after-b', hasMore: true },
    'after-b': { items: [{ id: 'c' }], cursor: 'after-c', hasMore: false },
  });

  const directory = await syncDirectory(http, EMPTY_DIRECTORY);

  expect(directory).toEqual({
    cursor: 'after-c',
    matters: [{ id: 'c' }, { id: 'b' }, { id: 'a' }],
  });
});

test('a changed matter replaces its earlier copy', async () => {
  const changedMatter = { id: 'a', status: 'closed' };
  const http = createStubHttp({ 'after-b': { items: [changedMatter], cursor: 'after-a' } });

  const directory = await syncDirectory(http, {
    cursor: 'after-b',
    matters: [{ id: 'b' }, { id: 'a' }],
  });

  expect(directory.matters).toEqual([changedMatter, { id: 'b' }]);
});

test.each(['suilleabhain', 'Ó SÚILLEABHÁIN', "o'hara", 'ohara', 'lukasik tadhg', 'osu/25'])(
  'the search for "%s" ignores case, accents, apostrophes and word order',
  query => {
    const matter = buildMatter({
      id: 'match',
      title: 'O’Hara v Łukasik',
      clientName: 'Tadhg Ó Súilleabháin',
      reference: 'OSU/25',
    });

    expect(createMatterSearch([buildMatter(), matter], [])(query)).toEqual([matter]);
  },
);

test('suggested matters come first and closed matters last', () => {
  const matters = [
    buildMatter({ id: 'closed', status: 'closed' }),
    buildMatter({ id: 'open' }),
    buildMatter({ id: 'suggested' }),
  ];

  expect(getIds(createMatterSearch(matters, ['suggested'])(''))).toEqual([
    'suggested',
    'open',
    'closed',
  ]);
});
