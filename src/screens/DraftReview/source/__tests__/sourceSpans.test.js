import { buildSource } from '../../../../../dev/testing/reviewFixtures';
import {
  buildRecordingClips,
  buildSpanClips,
  extractExcerpt,
  getDraftedText,
  splitAtSpan,
} from '../sourceSpans';

test('a span counts code points, not UTF-16 code units', () => {
  expect(splitAtSpan('👍 𝒜 fee agreed', { start: 4, end: 7 })).toEqual(['👍 𝒜 ', 'fee', ' agreed']);
});

test('an excerpt marks where its context was shortened', () => {
  const [before] = extractExcerpt(`${'word '.repeat(30)}fee`, { start: 150, end: 153 });

  expect(before).toBe(`… ${'word '.repeat(9)}`);
});

test('a draft is regenerated from its own part of the transcript', () => {
  expect(getDraftedText(buildSource({ segmentSpan: { start: 15, end: 33 } }))).toBe(
    'I met mister Kehoe',
  );
});

test('an undecodable part is left out of the recording', () => {
  const media = [
    { url: 'part-0', durationSeconds: null },
    { url: 'part-1', durationSeconds: 5 },
  ];

  expect(buildRecordingClips({ media })).toMatchObject([{ url: 'part-1' }]);
});

test('a span across two recording parts gives a clip inside each', () => {
  const source = buildSource({
    media: [0, 1, 2].map(index => ({ index, url: `part-${index}`, durationSeconds: 10 })),
    alignment: [
      { start: 0, end: 5, mediaIndex: 0, startSeconds: 9.3, endSeconds: 10 },
      { start: 6, end: 9, mediaIndex: 1, startSeconds: 0, endSeconds: 0.7 },
      { start: 10, end: 15, mediaIndex: 2, startSeconds: 0, endSeconds: 1 },
    ],
  });

  expect(buildSpanClips(source, { start: 0, end: 10 })).toEqual([
    { url: 'part-0', startSeconds: 9, endSeconds: 10 },
    { url: 'part-1', startSeconds: 0, endSeconds: 1 },
  ]);
});
