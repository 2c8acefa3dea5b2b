"""Objects that several scenes share. `y` is where an object stands."""

from dev.demo.drawing.canvas import ASPHALT, INK, RED, WHITE, WOOD, YELLOW, Canvas

FACADE_COLORS = ("#F2D7A6", "#E9B49C", "#F7EEDC", "#BFD3DE", "#D9C4DD")
SKIN_COLORS = ("#F1C7A5", "#D9A27C", "#A9714F")


def draw_sky(canvas: Canvas) -> None:
    canvas.fill_below(0, canvas.palette.sky)
    canvas.draw_circle(canvas.random.choice((26, 44, 118, 136)), 21, 9, canvas.palette.sun)


def draw_landscape(canvas: Canvas) -> None:
    draw_sky(canvas)
    for x in (canvas.random.uniform(4, 50), canvas.random.uniform(85, 135)):
        y = canvas.random.uniform(12, 28)
        canvas.draw_box(x, y, 24, 5, WHITE, 2.4)
        canvas.draw_circle(x + 9, y, 4.5, WHITE)
        canvas.draw_circle(x + 15, y + 1, 3.4, WHITE)
    canvas.draw_ellipse(canvas.random.uniform(10, 45), 82, 70, 36, canvas.palette.far)
    canvas.draw_ellipse(canvas.random.uniform(115, 150), 84, 66, 32, canvas.palette.far)
    canvas.draw_ellipse(80, 108, 150, 40, canvas.palette.ground)


def draw_tree(canvas: Canvas, x: float, y: float, height: float) -> None:
    radius = height * 0.27
    crown_y = y - height + radius
    canvas.draw_circle(
        x + radius * 0.55, crown_y + radius * 0.8, radius * 0.8, canvas.palette.shade
    )
    canvas.draw_circle(x, crown_y, radius, canvas.palette.foliage)
    canvas.draw_circle(
        x - radius * 0.5, crown_y + radius * 0.8, radius * 0.8, canvas.palette.foliage
    )
    canvas.draw_line("#6B4A32", height * 0.05, (x, y), (x, crown_y + radius * 0.6))
    branch_end = (x - radius * 0.45, crown_y + radius * 0.9)
    canvas.draw_line("#6B4A32", height * 0.03, (x, crown_y + radius * 1.5), branch_end)


def draw_house(canvas: Canvas, x: float, y: float, floor_count: int, color: str) -> None:
    top = y - floor_count * 10 - 3
    canvas.draw_box(x, top, 26, y - top, color)
    canvas.draw_polygon("#B9604B", (x - 1, top), (x + 5, top - 7), (x + 21, top - 7), (x + 27, top))
    for floor in range(floor_count):
        for column in range(3):
            window_color = canvas.random.choice(("#6F94AC", "#6F94AC", "#FBE3A0"))
            canvas.draw_box(
                x + 3.5 + column * 7.5, top + 3.5 + floor * 10, 4, 5.5, window_color, 0.6
            )


def draw_street(canvas: Canvas) -> None:
    draw_sky(canvas)
    for index in range(6):
        color = FACADE_COLORS[index % len(FACADE_COLORS)]
        draw_house(canvas, index * 28 - 3, 70, canvas.random.randint(2, 4), color)
    canvas.fill_below(70, "#D5D3CB")
    canvas.fill_below(77, ASPHALT)
    for x in range(4, 160, 22):
        canvas.draw_box(x, 94, 12, 1.2, WHITE)


def draw_person(canvas: Canvas, x: float, y: float, height: float = 22) -> None:
    unit = height / 22
    color = canvas.pick_accent()
    for side in (-1, 1):
        canvas.draw_line(INK, 1.9 * unit, (x + side * unit, y - 9 * unit), (x + side * 2 * unit, y))
        hand = (x + side * 4.6 * unit, y - canvas.random.choice((9.5, 9.5, 19)) * unit)
        canvas.draw_line(color, 1.6 * unit, (x + side * 2 * unit, y - 15.5 * unit), hand)
    canvas.draw_box(x - 2.8 * unit, y - 17 * unit, 5.6 * unit, 9.5 * unit, color, 2 * unit)
    canvas.draw_circle(x, y - 20.4 * unit, 2.6 * unit, INK)
    canvas.draw_circle(
        x + 0.3 * unit, y - 19.6 * unit, 2.3 * unit, canvas.random.choice(SKIN_COLORS)
    )


def draw_bench(canvas: Canvas, x: float, y: float, width: float) -> None:
    unit = width / 30
    for leg_x in (x + 4 * unit, x + 26 * unit):
        canvas.draw_line(INK, 1.3 * unit, (leg_x, y), (leg_x, y - 15 * unit))
    for slat_height in (16, 12.5):
        canvas.draw_box(x + unit, y - slat_height * unit, 28 * unit, 2.6 * unit, WOOD, 0.8 * unit)
    canvas.draw_box(x, y - 7.5 * unit, width, 2.6 * unit, "#C58A52", 0.8 * unit)


def draw_lamp(canvas: Canvas, x: float, y: float, height: float, light_color: str) -> None:
    top = y - height
    canvas.draw_line(INK, 1.5, (x, y), (x, top + 9))
    canvas.draw_box(x - 1.8, y - 9, 3.6, 10, INK, 0.8)
    canvas.draw_polygon(
        light_color, (x - 4.5, top), (x + 4.5, top), (x + 2.5, top + 8), (x - 2.5, top + 8)
    )
    canvas.draw_polygon(INK, (x - 6, top), (x, top - 4.5), (x + 6, top))
    canvas.draw_box(x - 3, top + 8, 6, 1.3, INK)


def draw_cone(canvas: Canvas, x: float, y: float) -> None:
    canvas.draw_polygon("#F0803C", (x - 4, y), (x - 0.8, y - 13), (x + 0.8, y - 13), (x + 4, y))
    canvas.draw_polygon(WHITE, (x - 2.8, y - 5), (x - 2, y - 8), (x + 2, y - 8), (x + 2.8, y - 5))
    canvas.draw_box(x - 5.5, y - 0.5, 11, 1.6, "#C9622A", 0.5)


def draw_bunting(canvas: Canvas) -> None:
    points = [(x, 16 - (x - 80) ** 2 / 520) for x in range(-4, 170, 8)]
    canvas.draw_line(INK, 0.3, *points)
    for x, y in points:
        canvas.draw_polygon(canvas.pick_accent(), (x - 2.8, y), (x + 2.8, y), (x, y + 6))


def draw_flowers(canvas: Canvas) -> None:
    for _ in range(16):
        x, y = canvas.random.uniform(2, 158), canvas.random.uniform(90, 97)
        canvas.draw_line(canvas.palette.shade, 0.4, (x, y), (x, y + 2.5))
        canvas.draw_circle(x, y, 1, canvas.random.choice((WHITE, YELLOW, RED)))


def draw_wheel(canvas: Canvas, x: float, y: float, radius: float) -> None:
    canvas.draw_circle(x, y, radius, INK)
    canvas.draw_circle(x, y, radius * 0.45, "#D5D3CB")
