import { i18n } from '../../../locales/i18n';
import { describeAction, describeSubject, listActionGroups } from '../auditActions';

const t = i18n.getFixedT('en-GB', 'audit');

test('an action from a newer server gets general wording', () => {
  expect(describeAction(t, 'diary.synced')).toBe('Made a change');
});

test('every group of actions has a heading', () => {
  const entityTypes = listActionGroups(t).map(group => group.entityType);

  expect(entityTypes).toEqual(Object.keys(t('entityTypes', { returnObjects: true })));
});

test.each([
  ['Declan Moore', { role: 'clerk' }, 'Declan Moore · Clerk'],
  [null, { type: 'fee_note' }, 'Fee note'],
  [null, { matterCount: 12 }, '12 matters'],
  ['Letter', { wasSent: false }, 'Letter · Not sent'],
  [
    null,
    { fields: ['vatRatePct', 'unknownField', 'bankDetails'] },
    'Changed: VAT rate, bank details',
  ],
])('entity %j with detail %j reads "%s"', (entityName, detail, expected) => {
  expect(describeSubject(t, { entityName, detail })).toBe(expected);
});
