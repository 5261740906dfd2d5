from typing import NamedTuple

from sample_data.canvas import Color, parse_colors


class Palette(NamedTuple):
    zenith: Color
    horizon: Color
    sun: Color
    background: Color
    foreground: Color


SUNSET = Palette(*parse_colors("#E0605A #FFD29A #FFF4DC #D98C7A #43224A"))
DAWN = Palette(*parse_colors("#7F7FD0 #FFD3C4 #FFF6E8 #B79AC9 #33306B"))
NOON = Palette(*parse_colors("#3F9BDD #DDF2F7 #FFFDF0 #93BFD6 #14495E"))
SPRING = Palette(*parse_colors("#6DBDD6 #FBF3CF #FFFFF2 #A9CF8E #1F5A3C"))
AUTUMN = Palette(*parse_colors("#5AA5AD #FFE3AE #FFF8E3 #EDB06B #8C3420"))
NIGHT = Palette(*parse_colors("#0D1440 #6B4F9E #F6F1DC #45468C #0B1030"))

ACCENT_COLORS = parse_colors("#EF5D4E #F7B733 #2FA8A0 #F48FA8 #4F86D9 #F58A3C")
