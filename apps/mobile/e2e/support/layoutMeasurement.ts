export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TextMeasurement {
  text: string;
  /** Texts of one layer may not overlap; a sheet or a toast may cover the screen. */
  layerIndex: number;
  /** The part of each line that no ancestor clips. */
  visibleLines: Box[];
  /** Is true if `numberOfLines` shortens the text. */
  isTruncated: boolean;
  /** How many points of the text are outside its container, where scrolling cannot reach them. */
  overflow: number;
  brokenWords: string[];
}

export interface ControlMeasurement {
  name: string;
  width: number;
  height: number;
  overflow: number;
  isInText: boolean;
}

export interface LayoutMeasurement {
  language: string;
  texts: TextMeasurement[];
  controls: ControlMeasurement[];
  cutPlaceholders: string[];
}

/** Measures the app's visible elements. It runs in the page, so it can use nothing outside itself. */
export function measureLayout(): LayoutMeasurement {
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=slider]';
  const LAYER_SELECTOR = '[aria-modal], [data-testid=toast]';
  // The preview's own controls, and the inactive tabs, which stay behind the active one.
  const IGNORED_SELECTOR = '.workbench, .mail-banner, [style*="z-index: -1"]';
  // Chinese, Japanese, Korean and Thai may break inside a run of letters.
  const WORD_PATTERN =
    /[[\p{L}\p{M}\p{N}]--[\p{scx=Han}\p{scx=Kana}\p{scx=Hira}\p{scx=Hang}\p{scx=Thai}]]{2,}[.,:?!]?/gv;
  const AXES = [
    { start: 'left', end: 'right', property: 'overflowX' },
    { start: 'top', end: 'bottom', property: 'overflowY' },
  ] as const;
  const layers = [...document.querySelectorAll(LAYER_SELECTOR)];

  function getParent(node: Text): Element {
    return node.parentElement ?? document.body;
  }

  function isShown(element: Element): boolean {
    return (
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest(IGNORED_SELECTOR)
    );
  }

  function listAncestors(element: Element | null): Element[] {
    if (!element || element === document.documentElement) return [];
    return [element, ...listAncestors(element.parentElement)];
  }

  function hasFrame(element: Element): boolean {
    const { backgroundColor, borderLeftWidth, display } = getComputedStyle(element);
    const isPainted = backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
    return isPainted && display !== 'inline';
  }

  function isSwiped(element: Element): boolean {
    return (
      new DOMMatrix(getComputedStyle(element).transform).m41 !== 0 &&
      element.clientWidth > innerWidth / 2
    );
  }

  /** Measures against the nearest frame and every clipping ancestor, up to a scroll view. */
  function measureOverflow(box: Box, parent: Element | null): number {
    const ancestors = listAncestors(parent);
    if (ancestors.some(isSwiped)) return 0;
    const frame = ancestors.find(hasFrame);
    let overflow = 0;
    for (const { start, end, property } of AXES) {
      for (const ancestor of ancestors) {
        const mode = getComputedStyle(ancestor)[property];
        if (mode === 'auto' || mode === 'scroll') break;
        if (mode === 'visible' && ancestor !== frame && ancestor !== document.body) continue;
        const bounds = ancestor.getBoundingClientRect();
        overflow = Math.max(overflow, bounds[start] - box[start], box[end] - bounds[end]);
      }
    }
    return overflow;
  }

  function clipBox(box: Box, parent: Element): Box {
    const clipped = { ...box };
    for (const ancestor of listAncestors(parent)) {
      for (const { start, end, property } of AXES) {
        const mode = getComputedStyle(ancestor)[property];
        if (mode === 'visible') continue;
        const bounds = ancestor.getBoundingClientRect();
        clipped[start] = Math.max(clipped[start], bounds[start]);
        clipped[end] = Math.min(clipped[end], bounds[end]);
      }
    }
    return clipped;
  }

  /** Returns one box for each line of the range, as high as the font size. */
  function listLines(node: Text, startOffset: number, endOffset: number): Box[] {
    const fontSize = parseFloat(getComputedStyle(getParent(node)).fontSize);
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, height }) => {
        const lineTop = top + (height - fontSize) / 2;
        return { left, right, top: lineTop, bottom: lineTop + fontSize };
      });
  }

  /** An email address, a URL or an identifier may be wider than any line. Masking keeps the offsets. */
  function maskLongTokens(text: string): string {
    return text.replace(/\S*(@|:\/\/|_)\S*/g, token => ' '.repeat(token.length));
  }

  function isWordBroken(node: Text, { 0: word, index }: RegExpExecArray): boolean {
    // The first box of a syllable after a soft hyphen includes the hyphen on the previous line.
    const startOffset = node.data[index - 1] === '\u00AD' ? index + 1 : index;
    const tops = listLines(node, startOffset, index + word.length).map(({ top }) => top);
    return Math.max(...tops) - Math.min(...tops) > 8;
  }

  function isTruncating(element: Element): boolean {
    if (getComputedStyle(element).textOverflow !== 'ellipsis') return false;
    const range = new Range();
    range.selectNodeContents(element);
    const content = range.getBoundingClientRect();
    const bounds = element.getBoundingClientRect();
    const { fontSize, whiteSpace } = getComputedStyle(element);
    return whiteSpace === 'nowrap'
      ? content.width > bounds.width + 0.5
      : content.height > bounds.height + parseFloat(fontSize) / 2;
  }

  function measureText(node: Text): TextMeasurement {
    const parent = getParent(node);
    const truncatingElement = listAncestors(parent).find(isTruncating);
    // Spaces at the end of a line hang outside the container, so each word is measured alone.
    const boxes = truncatingElement
      ? [truncatingElement.getBoundingClientRect()]
      : [...node.data.matchAll(/\S+/g)].flatMap(({ 0: token, index }) =>
          listLines(node, index, index + token.length)
        );
    return {
      text: node.data,
      layerIndex: layers.findLastIndex(layer => layer.contains(parent)),
      visibleLines: listLines(node, 0, node.length).map(line => clipBox(line, parent)),
      isTruncated: Boolean(truncatingElement),
      overflow: Math.max(0, ...boxes.map(box => measureOverflow(box, parent))),
      brokenWords: [...maskLongTokens(node.data).matchAll(WORD_PATTERN)]
        .filter(match => isWordBroken(node, match))
        .map(([word]) => word),
    };
  }

  function listTextNodes(): Text[] {
    return [...document.body.querySelectorAll(':not(textarea, svg *)')]
      .flatMap(element => [...element.childNodes])
      .filter(node => node instanceof Text)
      .filter(node => node.data.trim() !== '' && isShown(getParent(node)));
  }

  function measureControl(element: HTMLElement): ControlMeasurement {
    return {
      name: element.dataset.testid ?? element.ariaLabel ?? element.innerText,
      width: element.offsetWidth,
      height: element.offsetHeight,
      overflow: measureOverflow(element.getBoundingClientRect(), element.parentElement),
      // react-native-web sets `dir="auto"` on the outermost `Text`.
      isInText: Boolean(element.parentElement?.closest('[dir=auto]')),
    };
  }

  /** Lays the placeholder out as the value of a copy, whose scroll size then includes it. */
  function isPlaceholderCut(input: HTMLInputElement): boolean {
    const { width, height } = input.getBoundingClientRect();
    const copy = input.cloneNode() as HTMLInputElement;
    copy.value = input.placeholder;
    Object.assign(copy.style, { position: 'fixed', width: `${width}px`, height: `${height}px` });
    document.body.append(copy);
    const isCut = copy.scrollWidth > copy.clientWidth || copy.scrollHeight > copy.clientHeight + 2;
    copy.remove();
    return isCut;
  }

  return {
    language: document.documentElement.lang,
    texts: listTextNodes().map(measureText),
    controls: [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
      .filter(isShown)
      .map(measureControl),
    cutPlaceholders: [...document.querySelectorAll<HTMLInputElement>(':placeholder-shown')]
      .filter(input => isShown(input) && isPlaceholderCut(input))
      .map(input => input.placeholder),
  };
}
