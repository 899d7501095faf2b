import { refractor, type Syntax } from 'refractor/core';

export type SyntaxRole = 'keyword' | 'string' | 'number' | 'function' | 'comment';

interface CodeSpan {
  text: string;
  role: SyntaxRole | null;
}

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

interface Grammar {
  label: string;
  aliases: string[];
  load: () => { default: Syntax };
}

/** Highlighting runs on the JavaScript thread, so longer code stays plain. */
const MAX_HIGHLIGHTED_LENGTH = 20_000;

/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first `require`, which keeps the grammars out of start-up. */
const GRAMMARS: Grammar[] = [
  {
    label: 'Shell',
    aliases: ['bash', 'sh', 'shell', 'zsh'],
    load: () => require('refractor/bash'),
  },
  { label: 'C', aliases: ['c', 'h'], load: () => require('refractor/c') },
  { label: 'C++', aliases: ['cpp', 'c++'], load: () => require('refractor/cpp') },
  { label: 'C#', aliases: ['csharp', 'cs', 'c#'], load: () => require('refractor/csharp') },
  { label: 'CSS', aliases: ['css'], load: () => require('refractor/css') },
  { label: 'Dart', aliases: ['dart'], load: () => require('refractor/dart') },
  { label: 'Go', aliases: ['go', 'golang'], load: () => require('refractor/go') },
  { label: 'HTML', aliases: ['html'], load: () => require('refractor/markup') },
  { label: 'Java', aliases: ['java'], load: () => require('refractor/java') },
  {
    label: 'JavaScript',
    aliases: ['javascript', 'js', 'jsx'],
    load: () => require('refractor/jsx'),
  },
  { label: 'JSON', aliases: ['json', 'jsonc'], load: () => require('refractor/json') },
  { label: 'Kotlin', aliases: ['kotlin', 'kt'], load: () => require('refractor/kotlin') },
  { label: 'LaTeX', aliases: ['latex', 'tex'], load: () => require('refractor/latex') },
  { label: 'PHP', aliases: ['php'], load: () => require('refractor/php') },
  { label: 'Python', aliases: ['python', 'py'], load: () => require('refractor/python') },
  { label: 'R', aliases: ['r'], load: () => require('refractor/r') },
  { label: 'Ruby', aliases: ['ruby', 'rb'], load: () => require('refractor/ruby') },
  { label: 'Rust', aliases: ['rust', 'rs'], load: () => require('refractor/rust') },
  { label: 'SQL', aliases: ['sql'], load: () => require('refractor/sql') },
  { label: 'Swift', aliases: ['swift'], load: () => require('refractor/swift') },
  { label: 'TSX', aliases: ['tsx'], load: () => require('refractor/tsx') },
  {
    label: 'TypeScript',
    aliases: ['typescript', 'ts'],
    load: () => require('refractor/typescript'),
  },
  { label: 'XML', aliases: ['xml', 'svg'], load: () => require('refractor/markup') },
  { label: 'YAML', aliases: ['yaml', 'yml'], load: () => require('refractor/yaml') },
];
/* eslint-enable @typescript-eslint/no-require-imports */

const PRISM_CLASSES_BY_ROLE: [SyntaxRole, string[]][] = [
  ['comment', ['comment', 'prolog', 'doctype']],
  ['keyword', ['keyword', 'tag', 'atrule', 'selector', 'important']],
  ['string', ['string', 'char', 'regex', 'attr-value', 'triple-quoted-string']],
  ['number', ['number', 'boolean', 'constant', 'symbol']],
  ['function', ['function', 'class-name', 'builtin', 'property', 'attr-name']],
];

function findGrammar(language: string): Grammar | undefined {
  return GRAMMARS.find(grammar => grammar.aliases.includes(language.toLowerCase()));
}

function flattenSyntaxNode(node: SyntaxNode, parentRole: SyntaxRole | null): CodeSpan[] {
  if (node.type === 'text') return [{ text: node.value, role: parentRole }];
  if (node.type !== 'element') return [];
  const classNames = node.properties.className as string[];
  const [role] = PRISM_CLASSES_BY_ROLE.find(([, names]) =>
    names.some(name => classNames.includes(name))
  ) ?? [parentRole];
  return node.children.flatMap(child => flattenSyntaxNode(child, role));
}

export function getLanguageLabel(language: string): string {
  return findGrammar(language)?.label ?? language;
}

export function highlightCode(code: string, language: string): CodeSpan[] {
  const grammar = findGrammar(language);
  if (!grammar || code.length > MAX_HIGHLIGHTED_LENGTH) return [{ text: code, role: null }];
  const syntax = grammar.load().default;
  refractor.register(syntax);
  const { children } = refractor.highlight(code, syntax.displayName);
  return children.flatMap(node => flattenSyntaxNode(node, null));
}
