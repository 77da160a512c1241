import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/navigation';
import { createStyleHook, SPACING } from '@/theme';

import { IconButton } from './Button';
import { FloatingButton, type FloatingButtonProps } from './FloatingButton';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the end of the content clear of `floatingAction`. */
const FLOATING_ACTION_CLEARANCE = 72;

interface ScreenProps {
  title: string;
  children: ReactNode;
  actions?: { icon: IconName; label: string; onPress(): void }[];
  /** Defaults to going back, except in a tab. Null hides the button. */
  onBack?: (() => void) | null;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Full-width content above the padded children. */
  cover?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The main action of a tab, as a button above the bottom right corner of the content. */
  floatingAction?: FloatingButtonProps;
  /** Pass false when the children scroll themselves, as a FlatList does. They then get no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  title,
  children,
  actions = [],
  onBack,
  onRefresh,
  cover,
  footer,
  floatingAction,
  isScrollable = true,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const handleBack = onBack === undefined && !isTab ? navigateBack : onBack;
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentBottomPadding =
    SPACING.inset + (footer ? 0 : bottomInset) + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);

  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.gap }]}>
        {handleBack && <IconButton icon="chevron-left" label="Back" color="onFill" onPress={handleBack} />}
        <Text
          role="heading"
          variant="title"
          color="onFill"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.title, !handleBack && styles.insetTitle]}
        >
          {title}
        </Text>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="onFill" />
        ))}
      </View>
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
            refreshControl={refreshControl}
          >
            {cover}
            <View style={[styles.content, { paddingBottom: contentBottomPadding }]}>{children}</View>
          </ScrollView>
        ) : (
          children
        )}
        {floatingAction && <FloatingButton {...floatingAction} />}
      </View>
      {footer ? <View style={[styles.footer, { paddingBottom: SPACING.gutter + bottomInset }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingBottom: 4,
    backgroundColor: colors.header,
  },
  title: { flex: 1, paddingVertical: 5 },
  insetTitle: { paddingLeft: SPACING.gutter },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SPACING.gutter, gap: SPACING.gap },
  footer: {
    padding: SPACING.gutter,
    gap: SPACING.gap,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
