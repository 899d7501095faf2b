import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

/** Dimensions are in `ex`, the x-height of the surrounding text. */
export interface RenderedFormula {
  svg: string;
  widthEx: number;
  heightEx: number;
  /** The distance from the baseline to the bottom edge. */
  depthEx: number;
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'cancel'],
    formatError: (_input: unknown, error: Error) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Returns `null` when `tex` is invalid. */
export function renderTex(tex: string, isDisplay: boolean): RenderedFormula | null {
  let container: LiteElement;
  try {
    container = mathDocument.convert(tex, { display: isDisplay });
  } catch {
    return null;
  }
  const svg = adaptor.firstChild(container) as LiteElement;
  const width: string = adaptor.getAttribute(svg, 'width');
  // An equation with `\tag` has a relative width, which needs a CSS layout engine.
  if (!width.endsWith('ex')) return null;
  const dimensions = {
    widthEx: parseFloat(width),
    heightEx: parseFloat(adaptor.getAttribute(svg, 'height')),
    depthEx: -parseFloat(adaptor.getStyle(svg, 'vertical-align')) || 0,
  };
  // react-native-svg would pass MathJax's CSS and ARIA attributes on as invalid props.
  const markup = adaptor
    .outerHTML(svg)
    .replace(/ (?:style|role|focusable|data-[\w-]+)="[^"]*"/g, '');
  return { svg: markup, ...dimensions };
}
