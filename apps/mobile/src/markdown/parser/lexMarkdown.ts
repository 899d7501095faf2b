import { Lexer, Marked, type Token, type TokensList } from 'marked';

import { extensions } from './extensions';

const MAX_NESTING_DEPTH = 10;
/** marked pads each row to the header's width, so a short text could produce millions of cells. */
const MAX_TABLE_COLUMN_COUNT = 64;
const WIDE_HEADER_PATTERN = new RegExp(`^(?:[^|\\n]*\\|){${MAX_TABLE_COLUMN_COUNT + 2}}`);
const TEXT_BEFORE_FORMULA_PATTERN = /^(?:(?! {0,3}[=-]+[ \t]*\n).+\n)+? {0,3}(?:\$\$|\\\[)/;

const { defaults: lexerOptions } = new Marked({
  extensions,
  // In an override, `false` defers to marked and `undefined` means no match.
  tokenizer: {
    // A line of a formula that holds only `=` is not a heading underline.
    lheading: source => (TEXT_BEFORE_FORMULA_PATTERN.test(source) ? undefined : false),
    table: source => (WIDE_HEADER_PATTERN.test(source) ? undefined : false),
    // A single tilde marks a range (`10~20`).
    del: source => (source.startsWith('~~') ? false : undefined),
  },
});

/** Emits source nested deeper than `MAX_NESTING_DEPTH` as text, which bounds the call stack. */
class DepthLimitedLexer extends Lexer {
  private depth = 0;

  override blockTokens(source: string, tokens?: Token[], isClipped?: boolean): TokensList {
    const lexNested = (target: Token[]) => super.blockTokens(source, target, isClipped);
    return this.limitDepth(source, tokens, lexNested) as TokensList;
  }

  override inlineTokens(source: string, tokens?: Token[]): Token[] {
    return this.limitDepth(source, tokens, target => super.inlineTokens(source, target));
  }

  private limitDepth(source: string, tokens: Token[] = [], lex: (target: Token[]) => Token[]) {
    if (this.depth >= MAX_NESTING_DEPTH) {
      tokens.push({ type: 'html', raw: source, text: source });
      return tokens;
    }
    this.depth += 1;
    const result = lex(tokens);
    this.depth -= 1;
    return result;
  }
}

export function lexMarkdown(source: string): TokensList {
  return new DepthLimitedLexer(lexerOptions).lex(source);
}
