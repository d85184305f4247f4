import type { Page } from '@playwright/test';
import { compact, uniq } from 'es-toolkit';

import { calculateContrastRatio } from '../../dev/testing/calculateContrastRatio';
import { sizes } from '../../src/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

/** react-native-web gives its elements a `css-` class, which those of the stand-ins lack. */
const APP_ELEMENT = '[class*="css-"]:not([aria-hidden="true"] *)';
const CONTROL = `${APP_ELEMENT}:is(button, input, textarea, select, [tabindex="0"]:not([role="presentation"]))`;
const ENABLED_TEXT = `${APP_ELEMENT}[dir="auto"]:not(:empty, [aria-disabled="true"] *)`;

/** Runs in the page. */
function measureControls(selector: string) {
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility())
    .map((element) => ({
      name: element.ariaLabel ?? element.innerText,
      hasRole: element.role !== null || element.tagName !== 'DIV',
      hasState: !element.matches(
        ':is([role="radio"], [role="checkbox"], [role="switch"]):not([aria-checked]), [role="tab"]:not([aria-selected])',
      ),
      isNested: element.matches(':is(button, [tabindex="0"]) *'),
      size: Math.min(element.offsetWidth, element.offsetHeight),
    }));
}

/** Runs in the page. */
function measureTexts(selector: string) {
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility())
    .map((element) => {
      let opaqueAncestor = element;
      while (
        opaqueAncestor.parentElement &&
        getComputedStyle(opaqueAncestor).backgroundColor.startsWith('rgba')
      ) {
        opaqueAncestor = opaqueAncestor.parentElement;
      }
      return {
        text: element.innerText,
        color: getComputedStyle(element).color,
        backgroundColor: getComputedStyle(opaqueAncestor).backgroundColor,
      };
    });
}

function convertRgbToHex(rgbColor: string): string {
  const channels = rgbColor.match(/\d+/g) ?? [];
  return `#${Buffer.from(channels.map(Number)).toString('hex')}`;
}

/** Describes each control and text of the current screen that breaks an accessibility rule. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const controls = await page.evaluate(measureControls, CONTROL);
  const controlProblems = controls.flatMap(({ name, hasRole, hasState, isNested, size }) => [
    !name && 'A control has no label',
    !hasRole && `"${name}" has no role`,
    !hasState && `"${name}" has no checked or selected state`,
    // VoiceOver treats a control as one element, and cannot reach a control inside it.
    isNested && `"${name}" is inside another control`,
    size < sizes.touchTarget && `"${name}" is a target of ${size} points`,
  ]);

  const texts = await page.evaluate(measureTexts, ENABLED_TEXT);
  const textProblems = texts.map(({ text, color, backgroundColor }) => {
    const ratio = calculateContrastRatio(convertRgbToHex(color), convertRgbToHex(backgroundColor));
    return ratio < MIN_CONTRAST_RATIO && `"${text}" has a contrast of ${ratio.toFixed(2)}`;
  });

  return uniq(compact([...controlProblems, ...textProblems]));
}
