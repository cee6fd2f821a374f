import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createStyles,
  durationsMs,
  gutter,
  maxFontScale,
  minTouchTarget,
  radii,
  spacing,
} from '@/theme';

import { useScreenReaderFocus } from '../accessibility/useScreenReaderFocus';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';

const closeDragDistance = 80;

export interface SheetPanelProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The backdrop and sliding panel of a `BottomSheet`. */
export function SheetPanel({
  visible,
  title,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const titleRef = useScreenReaderFocus(visible);
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      visible
        ? withTiming(1, { duration: durationsMs.standard, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: durationsMs.short }),
    );
  }, [visible, openProgress]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      dragDistance.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      if (translationY > closeDragDistance) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: durationsMs.standard }));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!visible}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !visible && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View ref={titleRef} accessible role="heading" style={styles.title}>
                  <Text variant="title" maxFontSizeMultiplier={maxFontScale.compact}>
                    {title}
                  </Text>
                </View>
                <IconButton icon="close" label="Close" color="onSurfaceVariant" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.section}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  header: { flexDirection: 'row', padding: spacing.xs, paddingLeft: gutter },
  title: { flex: 1, justifyContent: 'center', minHeight: minTouchTarget, paddingVertical: 10 },
  section: { gap: spacing.md, paddingHorizontal: gutter, paddingBottom: spacing.lg },
}));
