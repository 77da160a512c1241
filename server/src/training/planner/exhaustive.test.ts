import { TRAINING_LOCATIONS } from '@hoopfed/core';
import { countBy, memoize, uniqBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createRequest, getOverlap, listInputs, listSessionMinutes } from '../../../../test/support/trainingWeeks';
import { findRuleViolations, planTrainingWeek } from '.';
import { isWorkingDrill } from './drafts';

const AVAILABLE_EQUIPMENT = {
  court: ['ball', 'hoop', 'cones'],
  outdoor: ['ball', 'hoop', 'cones'],
  gym: ['ball', 'cones', 'wall', 'dumbbells', 'barbell', 'bench', 'band', 'medicine_ball', 'pull_up_bar', 'bike'],
  home: ['ball'],
};

const listPlans = memoize((location) =>
  listInputs({ location }).map((input) => {
    const request = createRequest(input);
    return { input, request, week: planTrainingWeek(request) };
  }),
);

describe.each(TRAINING_LOCATIONS)('all 3,000 plans for location %s', (location) => {
  function listFailingInputs(isValid) {
    return listPlans(location)
      .filter((plan) => !isValid(plan))
      .map((plan) => plan.input);
  }

  test('are generated', () => {
    expect(listPlans(location)).toHaveLength(3000);
  });

  test('pass the rule check', () => {
    expect(listFailingInputs(({ request, week }) => findRuleViolations(request, week).length === 0)).toEqual([]);
  });

  test('have the requested session count', () => {
    expect(listFailingInputs(({ input, week }) => week.sessions.length === input.days)).toEqual([]);
  });

  test('keep every session within 10% of the requested length', () => {
    const hasValidLengths = ({ input, week }) =>
      listSessionMinutes(week).every((minutes) => Math.abs(minutes - input.sessionMin) <= input.sessionMin / 10);
    expect(listFailingInputs(hasValidLengths)).toEqual([]);
  });

  test('have no drill twice in a session', () => {
    const hasUniqueDrills = ({ week }) =>
      uniqBy(week.drills, (drill) => `${drill.dayIndex} ${drill.name}`).length === week.drills.length;
    expect(listFailingInputs(hasUniqueDrills)).toEqual([]);
  });

  test('use a working drill at most three times', () => {
    const hasFewRepeats = ({ week }) =>
      Object.values(countBy(week.drills.filter(isWorkingDrill), (drill) => drill.name)).every((count) => count <= 3);
    expect(listFailingInputs(hasFewRepeats)).toEqual([]);
  });

  test('need only available equipment', () => {
    const hasEquipment = ({ week }) =>
      week.drills.every((drill) => drill.equipment.every((item) => AVAILABLE_EQUIPMENT[location].includes(item)));
    expect(listFailingInputs(hasEquipment)).toEqual([]);
  });
});

test.each([
  ['position', 'PG', 'C'],
  ['level', 'rec', 'pro'],
])('court plans that differ only in %s, %s or %s, share at most 0.4 of their working drills', (field, ...values) => {
  const [firstPlans, secondPlans] = values.map((value) =>
    listPlans('court').filter(({ input }) => input[field] === value),
  );
  const overlaps = firstPlans.map((plan, index) => getOverlap(plan.week, secondPlans[index].week));
  expect(Math.max(...overlaps)).toBeLessThanOrEqual(0.4);
});
