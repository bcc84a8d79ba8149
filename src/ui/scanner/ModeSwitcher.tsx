import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDependencies } from '@/providers/DependenciesProvider';
import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { MAX_OVERLAY_FONT_SCALE, cameraPalette, durations, spacing } from '@/ui/theme';

import { MODE_ICONS, SCAN_MODES, type ScanMode } from './scanModes';

const TIMING = { duration: durations.transition };

function Highlight({ layout }: { layout: LayoutRectangle }): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(layout.x, TIMING),
    width: withTiming(layout.width, TIMING),
  }));
  return <Animated.View style={[styles.highlight, positionStyle]} />;
}

interface ModeSwitcherProps {
  selectedMode: ScanMode;
  onSelect: (mode: ScanMode) => void;
}

export function ModeSwitcher({ selectedMode, onSelect }: ModeSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const [layouts, setLayouts] = useState<Partial<Record<ScanMode, LayoutRectangle>>>({});
  const selectedLayout = layouts[selectedMode];

  function selectMode(mode: ScanMode): void {
    if (mode === selectedMode) return;
    haptics.signalSelection();
    onSelect(mode);
  }

  return (
    <View style={styles.track}>
      <View role="tablist" aria-label={t('scanner.modeSwitcher')} style={styles.tabs}>
        {selectedLayout && <Highlight layout={selectedLayout} />}
        {SCAN_MODES.map((mode) => {
          const color = mode === selectedMode ? 'onAccent' : 'textPrimary';
          return (
            <Touchable
              key={mode}
              role="tab"
              aria-selected={mode === selectedMode}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((current) => ({ ...current, [mode]: layout }))
              }
              onPress={() => selectMode(mode)}
              style={styles.tab}
            >
              <Icon icon={MODE_ICONS[mode]} color={color} />
              <Typography
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              >
                {t(`scanner.modes.${mode}`)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: 18, backgroundColor: cameraPalette.surface },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 58,
    paddingHorizontal: spacing.xs,
  },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 14,
    backgroundColor: cameraPalette.accent,
  },
});
