interface LyricsSection {
  /** The text of a tag such as "[Chorus]". */
  label: string | null;
  lines: string[];
}

/** Splits lyrics into sections at tag lines and blank lines. */
export function parseLyrics(lyrics: string): LyricsSection[] {
  let section: LyricsSection = { label: null, lines: [] };
  const sections = [section];
  for (const line of lyrics.split('\n').map(text => text.trim())) {
    const label = /^\[([^\]]+)\]$/.exec(line)?.[1] ?? null;
    if (label !== null || (line === '' && section.lines.length > 0)) {
      section = { label, lines: [] };
      sections.push(section);
    } else if (line !== '') {
      section.lines.push(line);
    }
  }
  return sections.filter(({ label, lines }) => label !== null || lines.length > 0);
}
