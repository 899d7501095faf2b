import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/design/tokens';
import { isInterfaceText } from './interfaceText';
import {
  measureLayout,
  type Box,
  type ControlMeasurement,
  type TextMeasurement,
} from './layoutMeasurement';

/** Absorbs subpixel rounding. */
const TOLERANCE = 1.5;

function quoteText(text: string): string {
  return JSON.stringify(text.slice(0, 60));
}

function areIntersecting(a: Box, b: Box): boolean {
  return (
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE
  );
}

function areOverlapping(a: TextMeasurement, b: TextMeasurement): boolean {
  return (
    a.layerIndex === b.layerIndex &&
    a.visibleLines.some(line => b.visibleLines.some(other => areIntersecting(line, other)))
  );
}

function listOverlaps(texts: TextMeasurement[]): string[] {
  return texts.flatMap((text, index) =>
    texts
      .slice(index + 1)
      .filter(other => areOverlapping(text, other))
      .map(other => `overlapping text: ${quoteText(text.text)} and ${quoteText(other.text)}`)
  );
}

function listTextDefects(measurement: TextMeasurement, language: string): string[] {
  const { text, overflow, isTruncated, brokenWords } = measurement;
  // The ellipsis of truncated text may be inside a word.
  const defects = isTruncated
    ? []
    : brokenWords.map(word => `broken word: ${word} in ${quoteText(text)}`);
  if (overflow > TOLERANCE) defects.push(`text outside its container: ${quoteText(text)}`);
  if (isTruncated && isInterfaceText(text, language)) {
    defects.push(`truncated text: ${quoteText(text)}`);
  }
  return defects;
}

function listControlDefects(measurement: ControlMeasurement): string[] {
  const { name, width, height, overflow, isInText } = measurement;
  const defects: string[] = [];
  if (overflow > TOLERANCE) defects.push(`control outside its container: ${quoteText(name)}`);
  // WCAG 2.5.8 exempts a target in a sentence.
  if (!isInText && Math.min(width, height) < MIN_TOUCH_SIZE) {
    defects.push(`small target: ${quoteText(name)} is ${width}×${height}`);
  }
  return defects;
}

/** Lists what is cut, broken, overlapping or too small to press on the visible screen. */
export async function listLayoutDefects(page: Page): Promise<string[]> {
  const { language, texts, controls, cutPlaceholders } = await page.evaluate(measureLayout);
  return [
    ...texts.flatMap(text => listTextDefects(text, language)),
    ...listOverlaps(texts),
    ...controls.flatMap(listControlDefects),
    ...cutPlaceholders.map(placeholder => `cut placeholder: ${quoteText(placeholder)}`),
  ];
}

export async function expectIntactLayout(page: Page, stateName: string): Promise<void> {
  expect.soft(await listLayoutDefects(page), `${stateName}: layout defects`).toEqual([]);
}
