import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { ExpiredSessionBanner } from '@/components/auth/ExpiredSessionBanner';
import { ARENA_COLOR, ArenaBackdrop, PlateArt } from '@/components/auth/WelcomeArt';
import { Button, Row, Text } from '@/components/ui';
import { useServices } from '@/services/services';
import { useSessionState } from '@/store/hooks';
import { SPACING } from '@/theme';

const LOGO_SOURCE = require('../../assets/logo.png');
const TALL_WINDOW_HEIGHT = 740;

export default function WelcomeRoute(): ReactElement {
  const { appleSignIn } = useServices();
  const insets = useSafeAreaInsets();
  const headlineStyle = useWindowDimensions().height >= TALL_WINDOW_HEIGHT && styles.largeHeadline;
  const expiredEmail = useSessionState((state) => state.expiredAccount?.email);

  useEffect(() => {
    if (expiredEmail) router.navigate('/sign-in');
  }, [expiredEmail]);

  return (
    <View style={styles.screen}>
      <ArenaBackdrop />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.inset }]}
      >
        <Row>
          <Image aria-hidden alt="" source={LOGO_SOURCE} style={styles.logo} />
          <Text variant="title" color="onFill" style={styles.wordmark}>
            Hoopfed
          </Text>
        </Row>
        <Animated.View entering={ZoomIn.duration(500)} style={styles.art}>
          <PlateArt />
        </Animated.View>
        <Animated.View entering={FadeInDown.delay(150).duration(450)} style={styles.group}>
          <Text role="heading" variant="display" color="onFill" style={headlineStyle}>
            Fuel for the{'\n'}
            <Text variant="display" color="brandArt" style={headlineStyle}>
              fourth quarter.
            </Text>
          </Text>
          <Text color="onFill" style={styles.description}>
            Snap your plate for a Fuel Score. Train for your position. Earn your rank.
          </Text>
        </Animated.View>
        <View style={styles.group}>
          <ExpiredSessionBanner />
          {appleSignIn && <AppleSignInButton appleSignIn={appleSignIn} />}
          <Button title="Sign up with email" onPress={() => router.navigate('/sign-up')} />
          <Button title="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ARENA_COLOR },
  content: { flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: 20, paddingTop: SPACING.inset },
  logo: { width: 30, height: 30 },
  wordmark: { textTransform: 'uppercase', letterSpacing: 1 },
  art: { flexGrow: 1, minHeight: 140 },
  largeHeadline: { fontSize: 56, lineHeight: 60 },
  description: { opacity: 0.82, marginBottom: SPACING.gap },
  group: { gap: SPACING.gap },
});
