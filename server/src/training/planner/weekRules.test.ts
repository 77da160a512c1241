import { expect, test } from 'vitest';

import { createRequest, planWeek } from '../../../../test/support/trainingWeeks';
import { findRuleViolations } from '.';

const INPUT = { days: 4, trainingDays: [0, 2, 4, 6] };
const validWeek = planWeek(INPUT);

function listViolatedRules(week, input = {}, overrides = {}) {
  return findRuleViolations(createRequest({ ...INPUT, ...input }, overrides), week).map(({ rule }) => rule);
}

/** Applies `changes` to every drill of `block`. */
function changeBlock(block, changes) {
  return {
    ...validWeek,
    drills: validWeek.drills.map((drill) => (drill.block === block ? { ...drill, ...changes } : drill)),
  };
}

function removeBlock(block) {
  return { ...validWeek, drills: validWeek.drills.filter((drill) => drill.block !== block) };
}

test.each([
  ['structure', 'no warm-up', removeBlock('warmup')],
  ['session_length', 'no skill block', removeBlock('skill')],
  ['conditioning', 'a hard day without conditioning', removeBlock('conditioning')],
  ['drill_length', 'a 16-minute drill', changeBlock('conditioning', { minutes: 16 })],
  ['hard_minutes', '29 hard minutes', changeBlock('conditioning', { libraryId: 'safety-sprints', minutes: 29 })],
  ['jump_limit', '101 jumps', changeBlock('conditioning', { jumpCount: 101 })],
  ['focus_share', 'no focus work', changeBlock('skill', { category: 'defense' })],
  ['ineligible_drill', 'a drill for bigs', changeBlock('skill', { libraryId: 'drop-steps' })],
  ['intensity', 'a hard drill on a moderate day', changeBlock('skill', { libraryId: 'tired-free-throws' })],
  ['duplicate_drill', 'a drill twice in a session', changeBlock('skill', { libraryId: 'swish-ladder' })],
  ['weekly_repeats', 'a drill in four sessions', changeBlock('skill', { libraryId: 'swish-ladder' })],
  ['position_share', 'only general drills', changeBlock('skill', { libraryId: 'swish-ladder' })],
  ['session_days', 'a missing session', { ...validWeek, sessions: validWeek.sessions.slice(1) }],
])('reports %s for %s', (rule, _description, week) => {
  expect(listViolatedRules(week)).toContain(rule);
});

test('reports ineligible_drill for hoop drills without a hoop', () => {
  expect(listViolatedRules(validWeek, { hasHoop: false })).toContain('ineligible_drill');
});

test('reports intensity for hard work beside a game', () => {
  expect(listViolatedRules(validWeek, { gameDays: [1] })).toContain('intensity');
});

test('reports weak_split when no drill targets it', () => {
  const input = { focus: 'defense', days: 1 };
  const recentGames = [{ fgm: 0, fga: 0, tpm: 0, tpa: 0, ftm: 2, fta: 12 }];
  expect(listViolatedRules(planWeek({ ...INPUT, ...input }), input, { recentGames })).toEqual(['weak_split']);
});

test('reports youth_hours for an adult’s week given to a minor', () => {
  const input = { sessionMin: 90, practiceDays: [0, 2, 4, 6] };
  expect(listViolatedRules(planWeek({ ...INPUT, ...input }), { ...input, age: 13 })).toContain('youth_hours');
});
