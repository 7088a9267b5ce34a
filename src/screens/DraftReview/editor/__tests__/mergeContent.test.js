import {
  buildBlock,
  buildFeeLine,
  buildFlag,
  buildFullDraft,
} from '../../../../../dev/testing/reviewFixtures';
import { mergeContent } from '../mergeContent';

/** "a b2" gives the blocks a and b, where b has the text "b2". */
const buildContent = texts =>
  buildFullDraft({ blocks: texts.split(' ').map(text => buildBlock(text[0], text)) });

test.each([
  ['edits to different paragraphs are both kept', 'a1 b c', 'a b2 c', 'a1 b2 c'],
  ['the local edit to a paragraph wins', 'a1 b c', 'a2 b c', 'a1 b c'],
  ['paragraphs added on both sides are kept', 'a x b c', 'a b c y', 'a x b c y'],
  ['paragraphs removed on either side stay removed', 'b c', 'a b', 'b'],
  ['a locally edited paragraph survives its remote removal', 'a b1 c', 'a c', 'a b1 c'],
  ['the local order is kept with a remote edit', 'c a b', 'a b2 c', 'c a b2'],
  ['the remote order is kept with a local edit', 'a1 b c', 'b a c', 'b a1 c'],
  ['edited paragraphs are not mixed with regenerated ones', 'a1 b c', 'x y z', 'a1 b c'],
])('%s', (_name, local, remote, expected) => {
  const merged = mergeContent(buildContent('a b c'), buildContent(local), buildContent(remote));

  expect(merged.body).toEqual(buildContent(expected).body);
});

test('edits to different fields of one fee line are both kept', () => {
  const versions = [{}, { hours: '3' }, { rate: '250.00' }].map(fields =>
    buildFullDraft({ feeLines: [buildFeeLine('1', fields)] }),
  );

  expect(mergeContent(...versions).feeLines).toMatchObject([{ hours: '3', rate: '250.00' }]);
});

test('a checked flag stays checked and a new flag appears', () => {
  const [oldFlag, newFlag] = [buildFlag(), buildFlag({ id: 'flag-2' })];
  const versions = [[oldFlag], [], [oldFlag, newFlag]].map(reviewFlags =>
    buildFullDraft({ reviewFlags }),
  );

  expect(mergeContent(...versions).reviewFlags).toEqual([newFlag]);
});
