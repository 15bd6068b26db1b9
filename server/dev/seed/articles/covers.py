from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageOps

from dev.seed.articles.motifs import MOTIFS, Canvas


class Palette(NamedTuple):
    gradient_start: str
    gradient_end: str
    accent: str


PALETTES = {
    "gold": Palette("#6B4A08", "#2A1C04", "#F5C451"),
    "green": Palette("#0B5C3B", "#04261A", "#5CF0A8"),
    "orange": Palette("#7A3410", "#2B1205", "#FFAB66"),
    "rose": Palette("#6E1F3F", "#290B18", "#FF9DBE"),
    "slate": Palette("#2F4260", "#101824", "#A9C6F5"),
    "teal": Palette("#0F4C5E", "#07202A", "#7FDBF2"),
    "violet": Palette("#40248A", "#181033", "#BBA4FF"),
}


def draw_cover(motif: str, palette: str, seed: str) -> bytes:
    """Return a JPEG of `motif` on a diagonal gradient. Equal arguments give equal bytes."""
    colors = PALETTES[palette]
    canvas = Canvas(seed)
    MOTIFS[motif](canvas)
    # Pillow draws without antialiasing, so the mask is drawn at twice the output size.
    mask = canvas.mask.reduce(2)

    vertical = Image.linear_gradient("L")
    diagonal = Image.blend(vertical, vertical.rotate(90), 0.4)
    cover = ImageOps.colorize(diagonal, colors.gradient_start, colors.gradient_end)
    cover = cover.resize(mask.size, Image.Resampling.BILINEAR)
    cover.paste(colors.accent, mask=mask)

    output = BytesIO()
    cover.save(output, "JPEG", quality=95, subsampling=0)
    return output.getvalue()
