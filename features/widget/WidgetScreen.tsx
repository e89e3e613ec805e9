import { buildWidgetEntries } from '@copriti/core/widget';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { WidgetPreview } from './WidgetPreview';
import { WidgetSteps } from './WidgetSteps';
import { useWidgetInput } from './useWidgetInput';
import { BASE_WIDGET_SIZE } from './widgetMetrics';

function LivePreview(): ReactNode {
  const input = useWidgetInput();
  const width = Math.min(useWindowDimensions().width - 2 * SCREEN_PADDING, BASE_WIDGET_SIZE.width);
  const size = { width, height: (width * BASE_WIDGET_SIZE.height) / BASE_WIDGET_SIZE.width };
  const entry = input && buildWidgetEntries({ ...input, maxHourCount: 1 })[0];

  if (entry) return <WidgetPreview entry={entry} size={size} />;
  return (
    <Skeleton>
      <SkeletonBlock {...size} />
    </Skeleton>
  );
}

export function WidgetScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { platform, requestPin } = useServices().homeWidget;
  const showToast = useShowToast();

  const pinButton = requestPin && (
    <Button
      label={t('widget.add')}
      onPress={async () => {
        const isPromptShown = await requestPin().catch(() => false);
        if (!isPromptShown) showToast(t('widget.addUnsupported'));
      }}
    />
  );

  return (
    <Screen title={t('widget.title')} hasBackButton footer={pinButton}>
      <ScrollContent style={styles.content}>
        <View style={[styles.backdrop, { backgroundColor: colors.divider }]}>
          <LivePreview />
        </View>
        <Text variant="title">{t('widget.introduction')}</Text>
        <WidgetSteps platform={platform} />
        <Text variant="caption" color="textSecondary">
          {t('widget.townNote')} {t(`widget.${platform}.note`)}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  backdrop: {
    height: BASE_WIDGET_SIZE.height + 2 * SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SCREEN_PADDING,
  },
});
