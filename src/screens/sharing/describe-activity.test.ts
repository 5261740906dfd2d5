import '../../locales/i18n';
import { describeActivity } from './describe-activity';
import type { Schemas } from '../../api/types';

const OWN_EMAIL = 'alex@example.com';

function describeEntry(overrides: Partial<Schemas['ActivityEntry']>) {
  const entry = {
    id: 'entry',
    action: 'upload',
    actorEmail: 'sam@example.com',
    memberEmail: null,
    itemId: 'item',
    itemName: 'Plan.txt',
    previousName: null,
    itemCount: 1,
    eventCount: 1,
    at: new Date().toISOString(),
  } as const;
  return describeActivity({ ...entry, ...overrides }, OWN_EMAIL);
}

it.each([
  [OWN_EMAIL, 'You'],
  ['sam@example.com', 'sam@example.com'],
  [null, 'A former member'],
])('names the actor %s as %s', (actorEmail, expected) => {
  expect(describeEntry({ actorEmail }).actor).toBe(expected);
});

it.each([
  [{}, 'added “Plan.txt”'],
  [{ itemCount: 1200 }, 'added 1,200 files'],
  [{ action: 'rename', previousName: 'Old.txt' }, 'renamed “Old.txt” to “Plan.txt”'],
  [{ action: 'rename', previousName: 'Old.txt', itemCount: 2 }, 'renamed 2 items'],
  [{ action: 'share', memberEmail: OWN_EMAIL }, 'shared “Plan.txt” with you'],
  [{ action: 'allow_edit', memberEmail: 'kim@example.com' }, 'let kim@example.com edit “Plan.txt”'],
  [{ action: 'allow_edit' }, 'let someone edit “Plan.txt”'],
  [{ action: 'revoke_edit', memberEmail: OWN_EMAIL }, 'made “Plan.txt” view-only for you'],
  [
    { action: 'unshare', memberEmail: 'kim@example.com' },
    'removed kim@example.com from “Plan.txt”',
  ],
  [{ action: 'leave', memberEmail: 'sam@example.com' }, 'left “Plan.txt”'],
] as const)('words %j as %s', (overrides, expected) => {
  expect(describeEntry(overrides).action).toBe(expected);
});

it('counts repeated events on one item', () => {
  expect(describeEntry({ action: 'edit', eventCount: 3 }).time).toBe('Just now · 3 times');
});

it('keeps markup and placeholders in a name as text', () => {
  const itemName = '<b>{{count}} $t(common:back)';

  expect(describeEntry({ itemName }).action).toBe(`added “${itemName}”`);
});
