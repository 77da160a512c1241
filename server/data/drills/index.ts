import { LEVELS } from '@hoopfed/core';
import { kebabCase } from 'es-toolkit';

import { COURT_CONDITIONING_DRILLS } from './conditioningCourt';
import { NO_HOOP_CONDITIONING_DRILLS } from './conditioningNoHoop';
import { COURT_DEFENSE_DRILLS } from './defenseCourt';
import { NO_HOOP_DEFENSE_DRILLS } from './defenseNoHoop';
import { COURT_FINISHING_DRILLS } from './finishingCourt';
import { NO_HOOP_FINISHING_DRILLS } from './finishingNoHoop';
import { COURT_HANDLING_DRILLS } from './handlingCourt';
import { NO_HOOP_HANDLING_DRILLS } from './handlingNoHoop';
import { RECOVERY_DRILLS } from './recovery';
import { COURT_SHOOTING_DRILLS } from './shootingCourt';
import { NO_HOOP_SHOOTING_DRILLS } from './shootingNoHoop';
import { STRENGTH_DRILLS } from './strength';
import { DRILL_TOPICS } from './topics';
import type { DrillDefinition, LibraryDrill } from './types';
import { WARMUP_DRILLS } from './warmup';

export * from './topics';
export * from './types';

function buildLibraryDrill(definition: DrillDefinition): LibraryDrill {
  return {
    ...definition,
    id: kebabCase(definition.name),
    category: DRILL_TOPICS[definition.topic].category,
    levels: definition.levels ?? LEVELS,
  };
}

export const DRILL_LIBRARY: readonly LibraryDrill[] = [
  ...WARMUP_DRILLS,
  ...COURT_SHOOTING_DRILLS,
  ...NO_HOOP_SHOOTING_DRILLS,
  ...COURT_HANDLING_DRILLS,
  ...NO_HOOP_HANDLING_DRILLS,
  ...COURT_FINISHING_DRILLS,
  ...NO_HOOP_FINISHING_DRILLS,
  ...COURT_DEFENSE_DRILLS,
  ...NO_HOOP_DEFENSE_DRILLS,
  ...COURT_CONDITIONING_DRILLS,
  ...NO_HOOP_CONDITIONING_DRILLS,
  ...STRENGTH_DRILLS,
  ...RECOVERY_DRILLS,
].map(buildLibraryDrill);

const DRILLS_BY_ID = new Map(DRILL_LIBRARY.map((drill) => [drill.id, drill]));

/** Returns undefined for an unknown id, such as that of a stored drill whose library entry was renamed. */
export function findLibraryDrill(libraryId: string): LibraryDrill | undefined {
  return DRILLS_BY_ID.get(libraryId);
}
