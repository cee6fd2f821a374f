import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, HeroBackground, Logo, Text } from '@/components';
import { createStyles, spacing } from '@/theme';

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <HeroBackground layout="screen" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Logo size={52} showName />
          <View style={styles.group}>
            <Text role="heading" variant="display" color="onHero" style={styles.headline}>
              Your league night, sorted.
            </Text>
            <Text color="onHero">
              Who’s playing, on which court, and who moves up. For tennis and padel groups.
            </Text>
          </View>
          <View style={[styles.group, styles.actions]}>
            <Button
              label="Create account"
              variant="accent"
              onPress={() => router.push('/sign-up')}
            />
            <Button
              label="Sign in"
              variant="onHeroTranslucent"
              onPress={() => router.push('/sign-in')}
            />
          </View>
        </ScrollView>
      </SafeAreaView>
    </HeroBackground>
  );
}

const useStyles = createStyles(() => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xl, padding: 24 },
  headline: { fontSize: 38, lineHeight: 42, letterSpacing: -1 },
  group: { gap: spacing.md },
  actions: { marginTop: spacing.md },
}));
