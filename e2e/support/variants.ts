import type { Language } from '@copriti/core/locale';
import type { Page } from '@playwright/test';
import { TEXT_STYLES } from '@/theme';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
// Lists and maps lay out again over several frames after a resize.
const LAYOUT_DELAY_MS = 400;

interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: typeof PHONE;
  fontScale?: number;
}

export const VARIANTS = {
  small: { language: 'de', colorScheme: 'light', viewport: SMALL_PHONE },
  // The app reads a new font scale when the viewport changes, so this one differs from the previous.
  'large-text': { language: 'de', colorScheme: 'light', viewport: { width: 360, height: 844 }, fontScale: 2 },
  dark: { language: 'it', colorScheme: 'dark', viewport: PHONE },
  light: { language: 'it', colorScheme: 'light', viewport: PHONE },
} satisfies Record<string, Variant>;

/** The state in which the tests find controls by name. */
export const DEFAULT_VARIANT: Variant = { language: 'en', colorScheme: 'light', viewport: PHONE };

/** Enlarges each text style as a phone would, up to its `maxScale`. */
function buildFontScaleCss(fontScale: number) {
  const rules = Object.entries(TEXT_STYLES).map(([variant, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale);
    const selector = `[style*="PublicSans"][style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]${variant === 'title' ? ', input, textarea' : ''}`;
    return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
  });
  return fontScale === 1 ? '' : rules.join('\n');
}

async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate(
    ({ scale, css }) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
      globalThis.copritiDevFontScale = scale;
    },
    { scale: fontScale, css: buildFontScaleCss(fontScale) },
  );
}

export async function applyVariant(page: Page, { language, colorScheme, viewport, fontScale = 1 }: Variant) {
  await applyFontScale(page, fontScale);
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => copritiDevSettingsStore.updateSettings(changes), {
    language,
    theme: colorScheme,
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
