import type { AspectRatio } from '../api';

export const ASPECT_RATIOS = {
  image: ['1:1', '3:4', '4:3', '9:16', '16:9'],
  video: ['16:9', '9:16'],
} as const;

export type VisualTool = keyof typeof ASPECT_RATIOS;

/** Returns width divided by height. */
export function parseAspectRatio(aspectRatio: AspectRatio): number {
  const [width, height] = aspectRatio.split(':');
  return Number(width) / Number(height);
}

/** Returns the option that crops the least from a picture of `widthOverHeight`. */
export function findClosestAspectRatio<Option extends AspectRatio>(
  options: readonly Option[],
  widthOverHeight: number
): Option {
  const getDistance = (option: Option) =>
    Math.abs(Math.log(parseAspectRatio(option) / widthOverHeight));
  // The tolerance makes a tie go to the earlier option despite rounding.
  return options.reduce((closest, option) =>
    getDistance(option) < getDistance(closest) - 1e-9 ? option : closest
  );
}
