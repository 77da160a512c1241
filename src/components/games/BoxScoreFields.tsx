import { type GameFormValues, getShootingPercent, parseBoxScoreValue } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, FieldError, GroupLabel, Row, Text } from '@/components/ui';

import { BoxScoreInput } from './BoxScoreInput';
import { formatStat } from './gameText';

const TOTALS = [
  { name: 'minutes', title: 'MIN' },
  { name: 'pts', title: 'PTS' },
  { name: 'reb', title: 'REB' },
  { name: 'ast', title: 'AST' },
] as const;

const SPLITS = [
  { madeName: 'fgm', attemptsName: 'fga', title: 'Field goals', hint: 'Including threes' },
  { madeName: 'tpm', attemptsName: 'tpa', title: 'Threes', hint: '—' },
  { madeName: 'ftm', attemptsName: 'fta', title: 'Free throws', hint: '—' },
] as const;

export function BoxScoreFields(): ReactElement {
  const { errors } = useFormState<GameFormValues>();
  return (
    <>
      <GroupLabel text="Totals" />
      <Card>
        <Row>
          {TOTALS.map(({ name, title }) => (
            <View key={name} style={styles.total}>
              <Text aria-hidden variant="captionStrong" color="muted" align="center">
                {title}
              </Text>
              <BoxScoreInput name={name} hasError={name in errors} />
            </View>
          ))}
        </Row>
        <FieldError message={TOTALS.map(({ name }) => errors[name]?.message).find(Boolean)} />
      </Card>
      <GroupLabel text="Shooting · made / attempts" />
      <Card>
        {SPLITS.map((split) => (
          <SplitRow
            key={split.title}
            split={split}
            error={(errors[split.attemptsName] ?? errors[split.madeName])?.message}
          />
        ))}
      </Card>
    </>
  );
}

function SplitRow({ split, error }: { split: (typeof SPLITS)[number]; error: string | undefined }): ReactElement {
  const { madeName, attemptsName, title, hint } = split;
  const madeCount = parseBoxScoreValue(useWatch<GameFormValues>({ name: madeName }));
  const attemptCount = parseBoxScoreValue(useWatch<GameFormValues>({ name: attemptsName }));
  const isValid = madeCount !== null && attemptCount !== null && madeCount <= attemptCount;
  const percent = isValid ? getShootingPercent(madeCount, attemptCount) : null;
  return (
    <>
      <Row>
        <View style={styles.splitTitle}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">
            {percent === null ? hint : `${formatStat(percent)}%`}
          </Text>
        </View>
        <View style={styles.splitInput}>
          <BoxScoreInput name={madeName} hasError={Boolean(error)} />
        </View>
        <Text aria-hidden color="muted">
          /
        </Text>
        <View style={styles.splitInput}>
          <BoxScoreInput name={attemptsName} hasError={Boolean(error)} />
        </View>
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, gap: 2 },
  splitTitle: { flex: 1 },
  splitInput: { width: 64 },
});
