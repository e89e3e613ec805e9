import { type EpochMs, HOUR_MS } from '@copriti/core/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Svg } from 'react-native-svg';
import { Text } from '@/components/Text';
import { playHaptic } from '@/components/playHaptic';
import { useTheme } from '@/contexts/ThemeContext';
import { findNearestFrame, type RadarFrame } from './radarFrames';
import type { Playback } from './usePlayback';

const TRACK_HEIGHT = 32;
const TRACK_Y = TRACK_HEIGHT / 2;
/** Leaves room for the thumb and the last label at the ends of the track. */
const TRACK_INSET = 14;
const THUMB_RADIUS = 10;
const LABEL_WIDTH = 76;
const MAX_LABEL_FONT_SCALE = 1.3;
const AXIS_HOUR_OFFSETS = [-1, 0, 1, 2];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The track is solid over observed frames and dotted over forecast ones, with a tick between them. */
export function TimeSlider({ playback, valueText }: { playback: Playback; valueText: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { frames, frame, presentTime } = playback;

  const startTime = (frames[0] ?? frame).time;
  const observedTime = frames.findLast(({ kind }) => kind === 'observed')?.time ?? startTime;
  const lastTime = (frames.at(-1) ?? frame).time;
  const msPerPixel = (Math.max(lastTime, presentTime + 2 * HOUR_MS) - startTime) / (width - 2 * TRACK_INSET);
  const getX = (time: EpochMs): number => TRACK_INSET + (time - startTime) / msPerPixel;

  function selectFrame(nextFrame: RadarFrame | undefined): void {
    if (!nextFrame || (nextFrame === frame && !playback.isPlaying)) return;
    playHaptic();
    playback.selectFrame(nextFrame);
  }

  function handleTouch({ x }: { x: number }): void {
    selectFrame(findNearestFrame(frames, startTime + (x - TRACK_INSET) * msPerPixel));
  }

  const panGesture = Gesture.Pan()
    .withTestId('time-slider')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);
  const lineProps = {
    y1: TRACK_Y,
    y2: TRACK_Y,
    stroke: colors.text,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
  } as const;
  const observedX = getX(observedTime);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        // iOS derives the adjustable trait from this name, and not from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('map.radar.time')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectFrame(frames[frames.indexOf(frame) + (nativeEvent.actionName === 'increment' ? 1 : -1)])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Svg width={width} height={TRACK_HEIGHT}>
          <Line {...lineProps} x1={TRACK_INSET} x2={observedX} />
          <Line
            {...lineProps}
            x1={observedX}
            x2={getX(lastTime)}
            stroke={colors.textSecondary}
            strokeDasharray="0.1 5.5"
          />
          <Line {...lineProps} x1={observedX} x2={observedX} y1={TRACK_Y - 6} y2={TRACK_Y + 6} />
          <Circle cx={getX(frame.time)} cy={TRACK_Y} r={THUMB_RADIUS} fill={colors.text} />
        </Svg>
        {width > 0 &&
          AXIS_HOUR_OFFSETS.map((hours) => (
            <Text
              key={hours}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[styles.label, { left: getX(presentTime + hours * HOUR_MS) - LABEL_WIDTH / 2 }]}
            >
              {hours === 0 ? t('common.now') : `${hours < 0 ? '−' : '+'}${Math.abs(hours)} h`}
            </Text>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: 50 },
  label: { position: 'absolute', top: TRACK_HEIGHT - 2, width: LABEL_WIDTH },
});
