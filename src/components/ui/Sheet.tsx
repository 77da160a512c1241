import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SPACING } from '@/theme';

import { IconButton } from './Button';
import { OverlayHost } from './OverlayHost';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays above the scrolling content, for example a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
}

/** A bottom sheet that is open while mounted. iOS cannot present two sibling modals, so nest a second sheet in the first. */
export function Sheet({ title, onClose, children, header, footer, isFullHeight }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <OverlayHost>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={[styles.scrim, { paddingTop: insets.top + 24 }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View
            entering={FadeInDown.duration(180)}
            style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.titleRow}>
              <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </Row>
            {header ? <View style={styles.section}>{header}</View> : null}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.section}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.section}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.page },
  fullHeight: { flexGrow: 1 },
  titleRow: { padding: SPACING.gap, paddingLeft: SPACING.inset },
  title: { flex: 1 },
  section: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter, gap: SPACING.gap },
}));
