import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SHADOWS, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import { useKeyboardHeight } from '@/hooks/window/use-keyboard-height';
import { useLayoutSize } from '@/hooks/window/use-layout-size';

import { PanelBody, PanelHeader, type PanelProps } from './panel-parts';
import { InputContext, SheetInputContext } from './text-input';

const MAX_SHEET_WIDTH = 560;
const OPEN_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends PanelProps {
  /** `content` is as tall as the content, up to the height of the window. */
  size?: 'content' | 'half' | 'full';
  /** False omits the scrim and leaves the screen behind the sheet usable. */
  isModal?: boolean;
}

interface SheetSurfaceProps extends SheetProps {
  sheetRef: Ref<BottomSheet>;
  onSwipeDown: () => void;
}

/** The library passes no custom props to the handle, so the header reaches it by context. */
const HeaderContext = createContext<ReactNode>(null);

export function useHalfSheetHeight(): number {
  return Math.round(useWindowDimensions().height / 2);
}

export function SheetSurface({
  size = 'content',
  isModal = true,
  sheetRef,
  onSwipeDown,
  ...panel
}: SheetSurfaceProps) {
  const { isOpen, onClose, title } = panel;
  const styles = useStyles(createStyles);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const halfHeight = useHalfSheetHeight();
  const keyboardHeight = useKeyboardHeight();
  const sheetInput = use(SheetInputContext);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const snapIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }));

  const topInset = insets.top + SPACING.md;
  const sideMargin = Math.max((window.width - MAX_SHEET_WIDTH) / 2, insets.left, insets.right);
  // Android reports the keyboard's height without the navigation bar below it.
  const paddingBottom = keyboardHeight > 0 && Platform.OS === 'ios' ? 0 : insets.bottom;
  const maxHeight = window.height - topInset - keyboardHeight - (headerSize?.height ?? 0);
  const snapPoints = { content: undefined, half: [halfHeight], full: ['100%'] }[size];

  const header = (
    <View onLayout={handleHeaderLayout} style={!isOpen && headerSize}>
      <View style={styles.grip} />
      {isOpen && <PanelHeader {...panel} />}
    </View>
  );
  const body =
    size === 'content' ? (
      <BottomSheetView style={{ maxHeight, paddingBottom }}>
        <PanelBody {...panel} />
      </BottomSheetView>
    ) : (
      <View style={[styles.fill, { paddingBottom }]}>
        <PanelBody {...panel} />
      </View>
    );

  return (
    <View
      role="dialog"
      aria-label={isOpen ? title : undefined}
      aria-modal={isOpen && isModal}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
    >
      {/* On Android only a view with a background stops a touch from reaching gestures below. */}
      {isModal && (
        <Animated.View style={[styles.scrim, scrimStyle]}>
          {isOpen && <DismissArea onPress={onClose} />}
        </Animated.View>
      )}
      <HeaderContext value={header}>
        <BottomSheet
          ref={sheetRef}
          // By default the library presents the whole sheet to screen readers as one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={snapIndex}
          animationConfigs={OPEN_ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // Only the header drags the sheet, so lists and grids in the body keep their gestures.
          enableContentPanningGesture={false}
          enableDynamicSizing={size === 'content'}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          onClose={onSwipeDown}
          snapPoints={snapPoints}
          style={{ marginHorizontal: sideMargin }}
          topInset={topInset}
        >
          <InputContext value={sheetInput}>{isOpen && body}</InputContext>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}

/** Closes a sheet or dialog on a tap outside it. Screen readers and keyboards use its buttons. */
export function DismissArea({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

function SheetHandle() {
  return use(HeaderContext);
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles(createStyles).background]} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    open: { pointerEvents: 'box-none' },
    closing: { pointerEvents: 'none' },
    fill: { flex: 1 },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
    background: {
      borderTopLeftRadius: RADII.xl,
      borderTopRightRadius: RADII.xl,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: palette.hairline,
      marginHorizontal: -1,
      backgroundColor: palette.page,
      boxShadow: SHADOWS.sheet,
    },
    grip: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: palette.outline,
    },
  });
