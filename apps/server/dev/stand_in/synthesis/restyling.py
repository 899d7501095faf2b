from random import Random

from PIL import Image, ImageOps

from dev.stand_in.synthesis.palettes import choose_palette


def restyle_image(source: Image.Image, prompt: str, width: int, height: int) -> Image.Image:
    """Recolor `source` with the palette that `prompt` selects."""
    palette = choose_palette(prompt, Random(prompt))
    image = ImageOps.fit(source.convert("RGB"), (width, height))
    tinted_image = ImageOps.colorize(
        ImageOps.autocontrast(image.convert("L")), palette.near_land, palette.sun, palette.sky[1]
    )
    return Image.blend(image, tinted_image, 0.8)
