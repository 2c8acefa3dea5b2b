from dev.demo.drawing import objects
from dev.demo.drawing.canvas import GREEN, INK, RED, WHITE, WOOD, YELLOW, Canvas

STAGE_COLORS = (("#2B2350", "#4B3F80"), ("#17384A", "#2C6076"), ("#43203F", "#744066"))


def draw_room(canvas: Canvas) -> None:
    canvas.fill_below(0, canvas.palette.sky)
    canvas.fill_below(82, "#D9B78C")
    canvas.draw_box(0, 80, 160, 2, WHITE)
    for leaf_x, leaf_y in ((8, 58), (14, 52), (20, 59)):
        canvas.draw_line(GREEN, 0.7, (14, 76), (leaf_x, leaf_y))
        canvas.draw_ellipse(leaf_x, leaf_y, 3.2, 6.5, GREEN)
    canvas.draw_polygon("#B9604B", (8, 74), (20, 74), (18, 87), (10, 87))


def draw_stage(canvas: Canvas) -> None:
    background, spotlight = canvas.random.choice(STAGE_COLORS)
    canvas.fill_below(0, background)
    for source_x, target_x in ((36, 58), (80, 80), (124, 102)):
        canvas.draw_polygon(spotlight, (source_x, 0), (target_x - 17, 72), (target_x + 17, 72))
    canvas.fill_below(72, "#C58A52")
    canvas.fill_below(79, spotlight)


def draw_audience(canvas: Canvas) -> None:
    for x in range(4, 164, 13):
        y = canvas.random.uniform(84, 88)
        canvas.draw_circle(x, y, 4, "#141B26")
        canvas.draw_ellipse(x, y + 13, 7.5, 10, "#141B26")


def draw_concert(canvas: Canvas) -> None:
    draw_stage(canvas)
    for x in (56, 80, 104):
        objects.draw_person(canvas, x, 73, 34)
    canvas.draw_ellipse(54, 60, 5, 4, "#F0803C")
    canvas.draw_line(WHITE, 1, (54, 60), (66, 52))
    canvas.draw_line(INK, 0.7, (86, 74), (86, 48), (84, 45))
    canvas.draw_circle(104, 67, 8, RED)
    canvas.draw_circle(104, 67, 6.3, WHITE)
    for x, y in ((26, 38), (44, 24), (112, 26), (134, 42)):
        canvas.draw_ellipse(x, y, 2.6, 2, YELLOW)
        canvas.draw_line(YELLOW, 0.8, (x + 2.2, y), (x + 2.2, y - 9), (x + 5.5, y - 7))
    draw_audience(canvas)


def draw_theatre(canvas: Canvas) -> None:
    draw_stage(canvas)
    for x in (70, 91):
        objects.draw_person(canvas, x, 74, 32)
    for fold in reversed(range(5)):
        color = "#B23A42" if fold % 2 else "#CC4A4C"
        for x in (fold * 8 - 2, 152 - fold * 8):
            canvas.draw_box(x, -8, 10, 84 - fold**2 * 2, color, 4.5)
    for x in range(0, 170, 20):
        canvas.draw_ellipse(x, 2, 12, 11, YELLOW)
        canvas.draw_ellipse(x, 1, 12, 10.5, "#9E303A")
    draw_audience(canvas)


def draw_cinema(canvas: Canvas) -> None:
    draw_stage(canvas)
    canvas.draw_box(32, 14, 96, 54, WHITE, 2)
    canvas.draw_box(35, 17, 90, 48, canvas.palette.sky)
    canvas.draw_circle(102, 30, 7, canvas.palette.sun)
    canvas.draw_polygon(canvas.palette.foliage, (72, 65), (100, 40), (125, 65))
    canvas.draw_polygon(canvas.palette.shade, (35, 65), (66, 28), (100, 65))
    draw_audience(canvas)


def draw_library(canvas: Canvas) -> None:
    draw_room(canvas)
    canvas.draw_box(34, 12, 92, 73, WOOD, 2)
    for shelf_y in (31, 48, 65, 82):
        canvas.draw_box(37, shelf_y - 15, 86, 15, "#6B4A32")
        x = 38.0
        while x < 117:
            width, height = canvas.random.uniform(2.6, 4.6), canvas.random.uniform(9, 13.5)
            canvas.draw_box(x, shelf_y - height, width, height, canvas.pick_accent(), 0.4)
            canvas.draw_box(x + 0.6, shelf_y - height + 2, width - 1.2, 0.8, WHITE)
            x += width + canvas.random.choice((0.4, 0.4, 0.4, 3))
    objects.draw_person(canvas, 136, 93, 40)


def draw_exhibition(canvas: Canvas) -> None:
    draw_room(canvas)
    for x, y, width, height in ((26, 26, 26, 30), (60, 16, 40, 44), (108, 26, 30, 26)):
        canvas.draw_box(x, y, width, height, INK)
        canvas.draw_box(x + 1, y + 1, width - 2, height - 2, WHITE)
        canvas.draw_circle(x + width * 0.62, y + height * 0.38, width * 0.2, canvas.pick_accent())
        bottom = y + height - 4
        peak = (x + width * 0.4, y + height * 0.35)
        canvas.draw_polygon(canvas.pick_accent(), (x + 4, bottom), peak, (x + width * 0.75, bottom))
    objects.draw_person(canvas, 54, 94, 34)
    objects.draw_person(canvas, 110, 93, 31)


def draw_meeting(canvas: Canvas) -> None:
    draw_room(canvas)
    canvas.draw_box(52, 10, 56, 32, WHITE, 2)
    for index, height in enumerate((8, 14, 11, 21)):
        canvas.draw_box(60 + index * 11, 37 - height, 7, height, canvas.pick_accent(), 1)
    for x in (46, 69, 92, 115):
        objects.draw_person(canvas, x, 86, 37)
    canvas.draw_box(34, 70, 94, 19, WOOD, 1)
    canvas.draw_box(31, 68, 100, 4, "#C58A52", 1.5)
