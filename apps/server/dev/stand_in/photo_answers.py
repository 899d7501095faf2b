import base64
import io

from PIL import Image, ImageStat, UnidentifiedImageError

from dev.stand_in.prompt import ChatPrompt
from dev.stand_in.protocol import require


def _describe_photo(data_url: str) -> str:
    try:
        image = Image.open(io.BytesIO(base64.b64decode(data_url.partition(",")[2])))
    except (UnidentifiedImageError, ValueError):
        require(False, "image_url.url must be a base64 data URL of an image")
    red, green, blue = ImageStat.Stat(image.convert("RGB")).mean
    shape = "landscape" if image.width > image.height else "portrait"
    if image.width == image.height:
        shape = "square"
    light = "bright" if red + green + blue > 3 * 128 else "low-key"
    tone = "warm" if red > blue else "cool"
    return f"a {light} {shape} picture in mostly {tone} tones ({image.width} × {image.height})"


def write_photo_answer(prompt: ChatPrompt) -> str | None:
    if not prompt.image_urls:
        return None
    lines = [
        f"- **Photo {number}** is {_describe_photo(url)}."
        for number, url in enumerate(prompt.image_urls, start=1)
    ]
    return "\n".join(["Here is what I can see:", "", *lines, "", "Which part should I look at?"])
