from dev.demo.drawing import objects
from dev.demo.drawing.canvas import (
    BLUE,
    GREEN,
    INK,
    NIGHT_PALETTE,
    RED,
    WHITE,
    WINTER_PALETTE,
    WOOD,
    YELLOW,
    Canvas,
)


def draw_park(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    canvas.draw_polygon("#F3E7C9", (84, 68), (90, 68), (112, 100), (70, 100))
    for x, y, height in ((18, 80, 40), (112, 72, 34), (52, 84, 62), (140, 84, 52)):
        objects.draw_tree(canvas, x + canvas.random.uniform(-4, 4), y, height)
    objects.draw_person(canvas, 86, 86)
    objects.draw_person(canvas, 95, 87, 14)
    objects.draw_flowers(canvas)


def draw_bench(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    objects.draw_tree(canvas, 30, 80, 66)
    objects.draw_tree(canvas, 138, 76, 42)
    canvas.draw_ellipse(82, 85, 36, 3, canvas.palette.foliage)
    objects.draw_bench(canvas, 52, 84, 60)
    objects.draw_flowers(canvas)


def draw_lamp(canvas: Canvas) -> None:
    canvas.palette = NIGHT_PALETTE
    objects.draw_sky(canvas)
    for _ in range(30):
        canvas.draw_circle(canvas.random.uniform(0, 160), canvas.random.uniform(0, 40), 0.3, WHITE)
    for index in range(6):
        objects.draw_house(canvas, index * 28 - 3, 78, 2 + index % 2, canvas.palette.far)
    canvas.fill_below(78, canvas.palette.ground)
    canvas.draw_circle(80, 28, 17, "#3A5273")
    canvas.draw_circle(80, 28, 11, "#7C8484")
    canvas.draw_ellipse(80, 90, 28, 5, "#5C6E6A")
    objects.draw_lamp(canvas, 80, 89, 65, "#FFE08A")
    objects.draw_tree(canvas, 22, 90, 46)
    objects.draw_bench(canvas, 92, 90, 26)


def draw_playground(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    objects.draw_tree(canvas, 14, 78, 46)
    objects.draw_tree(canvas, 148, 78, 38)
    canvas.draw_ellipse(80, 87, 62, 9, "#F3E0B0")
    for x in (42, 58):
        canvas.draw_line(WOOD, 2, (x, 86), (x, 42))
    for y in range(62, 86, 6):
        canvas.draw_line(WOOD, 1.2, (42, y), (58, y))
    canvas.draw_polygon(canvas.accent, (37, 43), (50, 28), (63, 43))
    canvas.draw_line(RED, 3.2, (42, 60), (60, 60), (78, 83), (85, 85))
    canvas.draw_line(BLUE, 2, (92, 86), (98, 46), (124, 46), (130, 86))
    canvas.draw_line(INK, 0.5, (106, 47), (106, 74), (116, 74), (116, 47))
    canvas.draw_box(104, 73, 14, 2.2, YELLOW, 1)
    objects.draw_person(canvas, 50, 58, 14)


def draw_sport(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    for x in (12, 34, 128, 150):
        objects.draw_tree(canvas, x, 66, canvas.random.uniform(26, 38))
    for index, y in enumerate(range(64, 100, 9)):
        canvas.fill_below(y, "#5FAE74" if index % 2 else "#6FBB80")
    for x in range(54, 108, 4):
        canvas.draw_line(WHITE, 0.25, (x, 42), (x, 70))
    for y in range(46, 72, 4):
        canvas.draw_line(WHITE, 0.25, (52, y), (108, y))
    canvas.draw_line(WHITE, 1.6, (52, 71), (52, 42), (108, 42), (108, 71))
    canvas.draw_line(WHITE, 0.7, (0, 72), (160, 72), (122, 72), (134, 88), (26, 88), (38, 72))
    objects.draw_person(canvas, 82, 73, 22)
    objects.draw_person(canvas, 56, 94, 34)
    objects.draw_person(canvas, 118, 90, 30)
    canvas.draw_circle(72, 90, 4, WHITE)
    for spot_x, spot_y in ((72, 90), (70, 88), (74.3, 88.4), (71.6, 92.7)):
        canvas.draw_circle(spot_x, spot_y, 1, INK)


def draw_pond(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    for x in (16, 42, 122, 146):
        objects.draw_tree(canvas, x, 73, canvas.random.uniform(30, 48))
    canvas.draw_ellipse(80, 90, 72, 17, "#6FB1D2")
    for x, y in ((34, 86), (106, 94), (118, 83), (52, 96)):
        canvas.draw_line("#B5DCEC", 0.7, (x, y), (x + 12, y))
    canvas.draw_polygon(WOOD, (64, 80), (98, 80), (92, 87), (70, 87))
    canvas.draw_polygon(WHITE, (82, 42), (82, 77), (100, 77))
    canvas.draw_polygon(canvas.accent, (80, 50), (80, 77), (66, 77))


def draw_winter(canvas: Canvas) -> None:
    canvas.palette = WINTER_PALETTE
    objects.draw_landscape(canvas)
    for x, size in ((18, 11), (42, 14), (120, 13), (144, 10)):
        for tier in range(3):
            y, width = 80 - tier * size * 0.8, size * (1 - tier * 0.22)
            color = canvas.palette.foliage if tier % 2 else canvas.palette.shade
            canvas.draw_polygon(color, (x - width, y), (x, y - size * 1.4), (x + width, y))
    for y, radius in ((77, 13), (59, 9.5), (45, 7)):
        canvas.draw_circle(80.8, y + 0.5, radius + 0.4, "#AFC7DC")
        canvas.draw_circle(80, y, radius, WHITE)
    for coal_x, coal_y in ((77.5, 43.5), (82.5, 43.5), (80, 58), (80, 63), (80, 73)):
        canvas.draw_circle(coal_x, coal_y, 0.9, INK)
    canvas.draw_polygon("#F0803C", (80, 45), (87, 47), (80, 47.4))
    canvas.draw_line(RED, 2.6, (74, 51.5), (86, 51.5), (87, 59))
    canvas.draw_box(74.5, 32, 11, 7.5, BLUE, 1.5)
    for _ in range(50):
        canvas.draw_circle(canvas.random.uniform(0, 160), canvas.random.uniform(0, 70), 0.6, WHITE)


def draw_market(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    objects.draw_bunting(canvas)
    for x in (10, 59, 108):
        color = canvas.pick_accent()
        objects.draw_person(canvas, x + 21, 78, 26)
        canvas.draw_line(WOOD, 1.3, (x + 2, 84), (x + 2, 40), (x + 40, 40), (x + 40, 84))
        for stripe in range(7):
            stripe_color = WHITE if stripe % 2 else color
            canvas.draw_box(x + stripe * 6, 34, 6, 10, stripe_color)
            canvas.draw_circle(x + 3 + stripe * 6, 44, 3, stripe_color)
        for index in range(9):
            canvas.draw_circle(x + 6 + index * 3.8, 68, 2.1, (RED, YELLOW, GREEN)[index // 3])
        canvas.draw_box(x, 69, 42, 15, "#C58A52", 1)
        canvas.draw_box(x, 69, 42, 3, WOOD, 1)
    for x in (50, 108):
        objects.draw_person(canvas, x, 95, 28)


def draw_festival(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    objects.draw_bunting(canvas)
    canvas.draw_box(52, 52, 56, 24, WHITE)
    for index in range(8):
        x = 48 + index * 8
        color = WHITE if index % 2 else canvas.accent
        canvas.draw_polygon(color, (80, 26), (x, 52), (x + 8, 52))
        canvas.draw_circle(x + 4, 52, 4, color)
    canvas.draw_polygon(INK, (80, 57), (72, 76), (88, 76))
    for x in (16, 34, 54, 104, 126, 144):
        balloon_y = canvas.random.uniform(42, 58)
        canvas.draw_line(INK, 0.25, (x + 3, 80), (x + 6, balloon_y))
        canvas.draw_ellipse(x + 6, balloon_y, 3.4, 4.2, canvas.pick_accent())
        objects.draw_person(canvas, x, 93, canvas.random.uniform(18, 27))
