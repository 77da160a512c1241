import { type Drill, EQUIPMENT_LABELS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  GroupLabel,
  Icon,
  type IconName,
  NumberedList,
  Row,
  Text,
  ValueColumns,
} from '@/components/ui';
import { SPACING, type Tone } from '@/theme';

import { formatSeconds } from './drillText';

const ICON_SIZE = 20;

export function DoseColumns({ drill: { sets, reps, repUnit, seconds, restSeconds } }: { drill: Drill }): ReactElement {
  const columns = [
    { label: sets === 1 ? 'Set' : 'Sets', value: String(sets) },
    { label: repUnit ?? 'Work', value: seconds === null ? String(reps) : formatSeconds(seconds) },
  ];
  if (sets > 1 && restSeconds > 0) columns.push({ label: 'Rest', value: formatSeconds(restSeconds) });
  return <ValueColumns columns={columns} />;
}

export function DrillSteps({ drill }: { drill: Drill }): ReactElement {
  return (
    <>
      <GroupLabel text="How to do it" />
      <Card>
        <View accessible>
          <Text variant="subheading">{drill.name}</Text>
          <Text color="muted">{drill.instructions}</Text>
        </View>
        <LabeledNote icon="map-marker" tone="muted" label="Set-up" text={drill.setup} />
        {drill.equipment.length > 0 && (
          <Row gap={6} style={styles.equipment}>
            {drill.equipment.map((item) => (
              <Badge key={item} text={EQUIPMENT_LABELS[item]} tone="muted" />
            ))}
          </Row>
        )}
        <Divider />
        <NumberedList items={drill.steps} />
      </Card>
    </>
  );
}

export function CoachingNotes({ drill }: { drill: Drill }): ReactElement {
  return (
    <>
      <GroupLabel text="Coaching" />
      <Card>
        <LabeledNote icon="whistle" tone="brand" label="Cues" text={drill.cues.join('\n')} />
        <Divider />
        <LabeledNote icon="alert-outline" tone="fair" label="Common mistake" text={drill.mistake} />
        <Divider />
        <LabeledNote icon="arrow-down-circle-outline" tone="good" label="Easier" text={drill.easier} />
        <Divider />
        <LabeledNote icon="arrow-up-circle-outline" tone="protein" label="Harder" text={drill.harder} />
      </Card>
    </>
  );
}

interface LabeledNoteProps {
  icon: IconName;
  tone: Tone;
  label: string;
  text: string;
}

function LabeledNote({ icon, tone, label, text }: LabeledNoteProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} color={tone} size={ICON_SIZE} />
      <View style={styles.lineContent}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Text>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  equipment: { flexWrap: 'wrap', rowGap: 6, paddingLeft: ICON_SIZE + SPACING.gap },
  line: { flexDirection: 'row', gap: SPACING.gap },
  lineContent: { flex: 1 },
});
