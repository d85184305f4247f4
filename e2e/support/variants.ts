import type { CDPSession, Page } from '@playwright/test';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

/** The devices that a screenshot is taken on. `insets` are the status bar and the home bar. */
export const VARIANTS = {
  light: { ...PHONE, colorScheme: 'light' },
  dark: { ...PHONE, colorScheme: 'dark' },
  largeText: { ...PHONE, colorScheme: 'light' },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    colorScheme: 'light',
  },
  tablet: {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
    colorScheme: 'light',
  },
} as const;

export type VariantName = keyof typeof VARIANTS;

export async function applyVariant(
  page: Page,
  session: CDPSession,
  variantName: VariantName,
): Promise<void> {
  const { viewport, insets, colorScheme } = VARIANTS[variantName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(
    (hasLargeText) => window.setDeviceConditions({ hasLargeText }),
    variantName === 'largeText',
  );
}
