import re
from dataclasses import dataclass
from random import Random


@dataclass(frozen=True)
class Palette:
    sky: tuple[str, str, str]
    sun: str
    far_land: str
    near_land: str
    has_stars: bool = False


_PALETTES = {
    "neon|city|cyber": Palette(
        ("#1d0b45", "#a02a7c", "#ff7a8a"), "#ffd9a8", "#a3307f", "#1d0733", True
    ),
    "night|moon|stars?": Palette(
        ("#060b26", "#16286b", "#4568c4"), "#f2f5ff", "#2c4496", "#080e2e", True
    ),
    "poster|desert|dunes?": Palette(
        ("#e0702f", "#f5a85a", "#fde0a6"), "#fff8e7", "#e08a4e", "#59201a"
    ),
    "watercolor|mist|spring": Palette(
        ("#b9d3ee", "#f3dcea", "#fff3df"), "#fffdf5", "#b4bfe0", "#4f7f92"
    ),
    "anime|dawn|sunrise": Palette(
        ("#3f7fe0", "#b7b4f2", "#ffd0c2"), "#fff6d8", "#9a8fdc", "#27336f"
    ),
    "sunset|dusk|evening|kite": Palette(
        ("#2b3a8f", "#9a6a9c", "#fba07c"), "#ffe3a3", "#8a529a", "#1b1638"
    ),
    "snow|winter|ice": Palette(("#4b7fb8", "#a9cbe8", "#eef6fb"), "#ffffff", "#c3d8ec", "#27496d"),
    "sea|ocean|beach|waves?|boat": Palette(
        ("#0f5c8c", "#58b7c9", "#ffe3b8"), "#fff4d2", "#4a9fb3", "#0a2f4a"
    ),
    "photo|forest|meadow|summer": Palette(
        ("#3f97e0", "#9bd2f5", "#eaf8f4"), "#fff7c9", "#8cc9a0", "#14503c"
    ),
}


def mentions(prompt: str, word_pattern: str) -> bool:
    return re.search(rf"\b(?:{word_pattern})\b", prompt, re.IGNORECASE) is not None


def choose_palette(prompt: str, random: Random) -> Palette:
    """Return the first palette that the prompt mentions, or a random one."""
    for word_pattern, palette in _PALETTES.items():
        if mentions(prompt, word_pattern):
            return palette
    return random.choice(list(_PALETTES.values()))
