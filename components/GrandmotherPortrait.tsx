import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { buildPortraitSvg, type PortraitOptions } from './portrait/buildPortraitSvg';

export function GrandmotherPortrait({ height, ...options }: PortraitOptions & { height: number }): ReactNode {
  const { colors } = useTheme();
  const { xml, aspectRatio } = buildPortraitSvg(options, colors);
  return <SvgXml aria-hidden xml={xml} width={height * aspectRatio} height={height} />;
}
