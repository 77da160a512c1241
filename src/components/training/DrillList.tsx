import { type Drill, DRILL_CATEGORY_LABELS, sumDrillMinutes, XP_POINTS } from '@hoopfed/core';
import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { Badge, GroupLabel, IconTile, RowCard } from '@/components/ui';

import { DRILL_CATEGORY_ICONS, formatDose } from './drillText';

/** One session's drills, grouped by category. `drills` must be in running order. */
export function DrillList({ drills }: { drills: Drill[] }): ReactElement[] {
  const drillsByLabel = groupBy(drills, (drill) => DRILL_CATEGORY_LABELS[drill.category]);
  return Object.entries(drillsByLabel).map(([label, groupDrills]) => (
    <Fragment key={label}>
      <GroupLabel text={`${label} · ${sumDrillMinutes(groupDrills)} min`} />
      {groupDrills.map((drill) => (
        <DrillRow key={drill.id} drill={drill} />
      ))}
    </Fragment>
  ));
}

function DrillRow({ drill }: { drill: Drill }): ReactElement {
  return (
    <RowCard
      title={drill.name}
      subtitle={formatDose(drill)}
      label={drill.completedAt ? `${drill.name}, completed` : undefined}
      leading={
        drill.completedAt ? (
          <IconTile name="check" tone="good" />
        ) : (
          <IconTile name={DRILL_CATEGORY_ICONS[drill.category]} />
        )
      }
      trailing={drill.completedAt ? <Badge text={`+${XP_POINTS.drill} XP`} tone="good" /> : undefined}
      onPress={() => router.push(`/training/drills/${drill.id}`)}
    />
  );
}
