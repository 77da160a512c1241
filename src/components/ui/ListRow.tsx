import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { type ColorName, SPACING, useColors } from '@/theme';

import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the row's pressable area. */
  action?: ReactNode;
  onPress?(): void;
  /** Replaces the row's text as its accessible name. */
  label?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  label,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.content}>
          {content}
          {!trailing && !action && <Icon name="chevron-right" color="muted" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

/** Rows in one card, separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.group}>
      {Children.map(rows, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A single row in its own card. */
export function RowCard(props: ListRowProps): ReactElement {
  return (
    <Card style={styles.group}>
      <ListRow {...props} />
    </Card>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          // Unlike View, the native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.brandFill }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { paddingRight: SPACING.gutter },
});
