import { HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { LayoutProps, SymbolHour } from './layoutProps';

/**
 * Babel replaces this function with its source text, which the widget extension runs with only @expo/ui's
 * exports as globals. It can use no other import or outer variable, and no syntax that needs a Babel helper.
 */
export function IosLayout(props: LayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  // WidgetKit asks for a placeholder with empty props.
  if (!props.sentence) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  // An SF Symbol fills its frame, while a Weather Icon of the same size has a margin.
  const SYMBOL_SIZE_RATIO = 0.62;
  const MIN_SENTENCE_SCALE = 0.7;
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const colors = props.colors[scheme];
  const { metrics, weather } = props;

  const renderLine = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={[font({ size }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
  );
  const renderSymbol = (hour: SymbolHour, size: number): ReactElement => (
    <Image
      systemName={hour.symbolName}
      size={size * SYMBOL_SIZE_RATIO}
      color={colors[hour.symbolColor]}
      modifiers={[frame({ width: size, height: size })]}
    />
  );

  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ horizontal: metrics.horizontalPadding, vertical: metrics.verticalPadding }),
        accessibilityElement('ignore'),
        accessibilityLabel(props.accessibilityLabel),
        containerBackground(colors.background, 'widget'),
        widgetURL(props.url),
      ]}
    >
      <HStack
        spacing={metrics.gap}
        modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' })]}
      >
        <ZStack
          alignment="leading"
          modifiers={[frame({ height: metrics.portraitHeight }), layoutPriority(1)]}
        >
          {props.layerUris[scheme].map((uri) => (
            <Image
              key={uri}
              uiImage={uri}
              modifiers={[
                resizable(),
                widgetAccentedRenderingMode('fullColor'),
                aspectRatio({ contentMode: 'fit' }),
              ]}
            />
          ))}
        </ZStack>
        <Text
          modifiers={[
            font({ size: metrics.sentenceFontSize }),
            foregroundStyle(colors.text),
            minimumScaleFactor(MIN_SENTENCE_SCALE),
          ]}
        >
          {props.sentence}
        </Text>
      </HStack>
      {weather && (
        <HStack spacing={0}>
          <VStack
            alignment="leading"
            spacing={0}
            modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
          >
            {renderLine(weather.placeName, metrics.captionFontSize, colors.text)}
            <HStack spacing={0}>
              {renderLine(weather.currentHour.temperature, metrics.temperatureFontSize, colors.text)}
              {renderSymbol(weather.currentHour, metrics.iconSize)}
            </HStack>
            {renderLine(
              weather.updateLabel,
              metrics.captionFontSize,
              weather.isOld ? colors.danger : colors.textSecondary,
            )}
          </VStack>
          {weather.nextHours.map((hour, index) => (
            <VStack key={index} spacing={1} modifiers={[frame({ width: metrics.hourColumnWidth })]}>
              {renderLine(hour.label, metrics.captionFontSize, colors.textSecondary)}
              {renderSymbol(hour, metrics.hourIconSize)}
              {renderLine(hour.temperature, metrics.hourFontSize, colors.text)}
            </VStack>
          ))}
        </HStack>
      )}
    </VStack>
  );
}
