import type { Scenario } from '../Scenario';

const LIST_PATH = '/scenes?segment=automations';

export const scenarios: Scenario[] = [
  { name: 'automations', path: LIST_PATH },
  { name: 'automations-no-hub', path: LIST_PATH, fixture: 'no-hub' },
  { name: 'automations-member', path: LIST_PATH, fixture: 'member', height: 1100 },
  { name: 'automations-long-names', path: LIST_PATH, fixture: 'long-names' },
  { name: 'automations-empty', path: LIST_PATH, fixture: 'empty-home' },
  { name: 'automation-made-elsewhere', path: '/automations/porch-light-off-at-sunrise' },
  { name: 'automation-editor', path: '/automations/bedtime/edit' },
  { name: 'automation-editor-targets', path: '/automations/weekend-blinds/edit', height: 1300 },
  {
    name: 'automation-editor-error',
    path: '/automations/new',
    steps: (page) => page.getByRole('button', { name: 'Save automation' }).click(),
  },
];
