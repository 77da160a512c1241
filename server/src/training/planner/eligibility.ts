import { ADULT_AGE, type Equipment, type TrainingLocation } from '@hoopfed/core';

import { DRILL_LIBRARY, DRILL_SPACES, type DrillSpace, type LibraryDrill } from '../../../data/drills';
import { POSITION_PROFILES } from './positions';
import type { TrainingWeekRequest } from './types';

interface Facilities {
  equipment: Equipment[];
  space: DrillSpace;
  /** A hoop implies the floor in front of it. */
  spaceWithHoop: DrillSpace;
}

const FACILITIES: Record<TrainingLocation, Facilities> = {
  court: { equipment: ['ball', 'cones'], space: 'full_court', spaceWithHoop: 'full_court' },
  outdoor: { equipment: ['ball', 'cones'], space: 'half_court', spaceWithHoop: 'half_court' },
  gym: {
    equipment: [
      'ball',
      'cones',
      'wall',
      'dumbbells',
      'barbell',
      'bench',
      'band',
      'medicine_ball',
      'pull_up_bar',
      'bike',
    ],
    space: 'floor',
    spaceWithHoop: 'half_court',
  },
  home: { equipment: ['ball'], space: 'small', spaceWithHoop: 'floor' },
};

function listAvailableEquipment({ setup, age }: TrainingWeekRequest): Set<Equipment> {
  const equipment = new Set(FACILITIES[setup.location].equipment);
  if (setup.hasHoop) equipment.add('hoop');
  // Sessions are unsupervised, so minors get no barbell lifts.
  if (age < ADULT_AGE) equipment.delete('barbell');
  return equipment;
}

/** Lists the drills that suit the player's position, level and age, and that the location allows. */
export function listEligibleDrills(request: TrainingWeekRequest): LibraryDrill[] {
  const { group, secondaryGroup } = POSITION_PROFILES[request.position];
  const facilities = FACILITIES[request.setup.location];
  const spaceIndex = DRILL_SPACES.indexOf(request.setup.hasHoop ? facilities.spaceWithHoop : facilities.space);
  const equipment = listAvailableEquipment(request);
  return DRILL_LIBRARY.filter(
    (drill) =>
      (!drill.group || drill.group === group || drill.group === secondaryGroup) &&
      drill.levels.includes(request.level) &&
      DRILL_SPACES.indexOf(drill.space) <= spaceIndex &&
      drill.equipment.every((item) => equipment.has(item)),
  );
}
