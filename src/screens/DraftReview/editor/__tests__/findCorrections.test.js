import { findCorrections } from '../findCorrections';

test.each([
  ['I met Mr Kehoe.', 'I met Mr Keogh.', 'Keogh', 'Kehoe'],
  ['Kehoe’s report', 'Keogh’s report', 'Keogh', 'Kehoe'],
  ['listed in dun leery today', 'listed in Dún Laoghaire today', 'Dún Laoghaire', 'dun leery'],
  ['Sean attended', 'Seán attended', 'Seán', 'Sean'],
  ['Dear Neve,', 'Dear Niamh,', 'Niamh', 'Neve'],
  ['it is race you the carter', 'it is res judicata', 'res judicata', 'race you the carter'],
  ['advice of council', 'advice of counsel', 'counsel', ''],
  ['ask may about it', 'ask Méabh about it', 'Méabh', ''],
])('changing "%s" to "%s" offers %s', (oldText, newText, term, misheardAs) => {
  expect(findCorrections(oldText, newText)).toEqual([{ term, misheardAs }]);
});

test.each([
  ['a fee of €750', 'a fee of €850'],
  ['fifteen hundred', 'sixteen hundred'],
  ['by Monday', 'by Tuesday'],
  ['The motion failed', 'This motion failed'],
  ['one affidavit', 'one affidavits'],
  ['a good result', 'a disappointing result'],
  ['I met him', 'I met him and Tadhg'],
])('changing "%s" to "%s" offers nothing', (oldText, newText) => {
  expect(findCorrections(oldText, newText)).toEqual([]);
});
