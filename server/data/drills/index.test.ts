import { drillDiagramSchema, WEEK_PHASES } from '@hoopfed/core';
import { uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { listPrescriptions } from '../../src/training/planner/dose';
import { DRILL_LIBRARY } from '.';

function listIds(predicate) {
  return DRILL_LIBRARY.filter(predicate).map((drill) => drill.id);
}

describe('drill library', () => {
  test('has at least 220 drills', () => {
    expect(DRILL_LIBRARY.length).toBeGreaterThanOrEqual(220);
  });

  test.each(['id', 'summary', 'steps'])('has no duplicate %s', (field) => {
    expect(uniq(DRILL_LIBRARY.map((drill) => String(drill[field])))).toHaveLength(DRILL_LIBRARY.length);
  });

  test('gives every drill at least two steps', () => {
    expect(listIds((drill) => drill.steps.length < 2)).toEqual([]);
  });

  test('gives every drill two or three cues', () => {
    expect(listIds((drill) => ![2, 3].includes(drill.cues.length))).toEqual([]);
  });

  test('gives every court drill a diagram within the half court', () => {
    const needsCourt = (drill) => drill.space.endsWith('court') || drill.equipment.includes('hoop');
    expect(listIds((drill) => needsCourt(drill) && !drillDiagramSchema.safeParse(drill.diagram).success)).toEqual([]);
  });

  test('lists cones as equipment exactly when the diagram has cones', () => {
    expect(
      listIds((drill) => drill.diagram && drill.diagram.cones.length > 0 !== drill.equipment.includes('cones')),
    ).toEqual([]);
  });

  test('counts makes only in drills with a hoop', () => {
    expect(listIds((drill) => drill.dose.makes && !drill.equipment.includes('hoop'))).toEqual([]);
  });

  test('marks every drill with jumps as hard', () => {
    expect(listIds((drill) => drill.dose.jumpsPerRep && drill.intensity !== 'hard')).toEqual([]);
  });

  test.each(WEEK_PHASES)('allows the nominal set count of every drill at each of its levels in %s', (phase) => {
    const hasNominalDose = (drill, level) =>
      listPrescriptions(drill, level, phase).some(({ sets }) => sets === drill.dose.sets);
    expect(listIds((drill) => !drill.levels.every((level) => hasNominalDose(drill, level)))).toEqual([]);
  });
});
