import { explainScore, type ScoreInput, type ScoreRow } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, Icon, ProgressBar, Row, Sheet, Text } from '@/components/ui';
import { formatInteger } from '@/format';

export function ScoreExplanationSheet({ input, onClose }: { input: ScoreInput; onClose(): void }): ReactElement {
  const { situation, rows, notes } = explainScore(input);
  return (
    <Sheet title="Why this score" onClose={onClose}>
      <Text style={styles.paragraph}>{situation}</Text>
      {rows.map((row) => (
        <NutrientCard key={`${row.kind}/${row.label}`} row={row} />
      ))}
      {notes.map((note) => (
        <Banner key={note} tone="muted" message={note} />
      ))}
      <Text variant="caption" color="muted" style={styles.paragraph}>
        General guidance for healthy athletes, not medical advice.
      </Text>
    </Sheet>
  );
}

function NutrientCard({ row }: { row: ScoreRow }): ReactElement {
  const { label, grams, kind, referenceGrams, isMet, sentence } = row;
  const tone = isMet ? 'good' : 'fair';
  const amountText = `${formatInteger(grams)} g`;
  const referenceText = `${kind === 'target' ? 'target' : 'best under'} ${formatInteger(referenceGrams)} g`;
  return (
    <Card>
      <Row isSpread>
        <Row gap={6}>
          <Text variant="strong">{label}</Text>
          {isMet && <Icon name="check-circle" color="good" size={18} />}
        </Row>
        <Row gap={6} style={styles.amounts}>
          <Text variant="heading">{amountText}</Text>
          <Text variant="caption" color="muted">
            {referenceText}
          </Text>
        </Row>
      </Row>
      <ProgressBar
        label={`${label} ${amountText}, ${referenceText}`}
        fraction={grams / Math.max(referenceGrams, 1)}
        color={tone}
      />
      <Text variant="caption" color="muted">
        {sentence}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 4 },
  amounts: { alignItems: 'baseline' },
});
