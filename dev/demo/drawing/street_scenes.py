from dev.demo.drawing import objects
from dev.demo.drawing.canvas import BLUE, GREEN, INK, RED, WHITE, YELLOW, Canvas


def draw_street_works(canvas: Canvas) -> None:
    objects.draw_street(canvas)
    for x in (58, 102):
        canvas.draw_line(INK, 1.6, (x, 88), (x, 56))
        canvas.draw_circle(x, 54, 3, YELLOW)
    for y in (60, 72):
        canvas.draw_box(52, y, 56, 8, WHITE)
        for x in range(52, 102, 11):
            canvas.draw_polygon(RED, (x, y + 8), (x + 5, y), (x + 11, y), (x + 6, y + 8))
    for x in (22, 40, 122, 140):
        objects.draw_cone(canvas, x, canvas.random.uniform(85, 91))


def draw_pothole(canvas: Canvas) -> None:
    objects.draw_street(canvas)
    canvas.draw_ellipse(78, 87, 24, 6.5, "#4B565E")
    canvas.draw_ellipse(80, 88, 18, 4.2, INK)
    canvas.draw_line(INK, 0.5, (56, 86), (48, 83), (43, 85), (36, 82))
    canvas.draw_line(INK, 0.5, (100, 89), (108, 91), (116, 89))
    objects.draw_cone(canvas, 110, 85)


def draw_tram(canvas: Canvas) -> None:
    objects.draw_street(canvas)
    canvas.draw_line(INK, 0.4, (0, 36), (160, 36))
    canvas.draw_line(INK, 0.9, (76, 52), (86, 44), (78, 36))
    for x in (44, 55, 105, 116):
        objects.draw_wheel(canvas, x, 85, 4)
    canvas.draw_box(28, 52, 104, 32, WHITE, 7)
    canvas.draw_box(28, 70, 104, 14, RED, 3)
    for x in range(33, 124, 16):
        canvas.draw_box(x, 57, 13, 22 if x in {49, 97} else 10, "#3D5A70", 1.6)
    canvas.draw_circle(129, 76, 1.6, YELLOW)


def draw_street_cleaning(canvas: Canvas) -> None:
    objects.draw_street(canvas)
    canvas.draw_box(48, 54, 44, 27, "#F0803C", 5)
    canvas.draw_box(93, 57, 21, 24, WHITE, 4)
    canvas.draw_box(99, 60, 12, 10, "#3D5A70", 2)
    canvas.draw_box(100, 54, 4, 3, YELLOW, 1)
    canvas.draw_box(48, 69, 44, 3, WHITE)
    canvas.draw_polygon(YELLOW, (116, 81), (122, 81), (128, 89), (111, 89))
    for x in (60, 102):
        objects.draw_wheel(canvas, x, 83, 6)
    for x, y in ((42, 80), (36, 85), (30, 82), (42, 87), (25, 88)):
        canvas.draw_circle(x, y, 1.3, "#B5DCEC")


def draw_waste(canvas: Canvas) -> None:
    objects.draw_landscape(canvas)
    objects.draw_tree(canvas, 14, 78, 52)
    objects.draw_tree(canvas, 146, 78, 44)
    canvas.draw_box(24, 82, 112, 7, "#D5D3CB", 3)
    for index, color in enumerate((YELLOW, BLUE, GREEN, RED)):
        x = 32 + index * 25
        canvas.draw_polygon(color, (x, 54), (x + 21, 54), (x + 19, 83), (x + 2, 83))
        canvas.draw_box(x - 1, 49, 23, 5, color, 2)
        canvas.draw_line(INK, 0.5, (x, 54), (x + 21, 54))
        canvas.draw_circle(x + 10.5, 66, 5, WHITE)
        canvas.draw_line(color, 0.9, (x + 8, 68), (x + 10.5, 63.3), (x + 13, 68), (x + 8, 68))
        for wheel_x in (x + 4, x + 17):
            objects.draw_wheel(canvas, wheel_x, 84, 2.2)


def draw_public_building(canvas: Canvas, color: str) -> None:
    objects.draw_landscape(canvas)
    objects.draw_tree(canvas, 18, 80, 46)
    objects.draw_tree(canvas, 143, 80, 40)
    canvas.draw_box(38, 48, 84, 34, color)
    canvas.draw_polygon("#B9604B", (35, 48), (44, 38), (116, 38), (125, 48))
    canvas.draw_box(70, 24, 20, 58, WHITE)
    canvas.draw_polygon(canvas.palette.shade, (67, 24), (80, 8), (93, 24))
    canvas.draw_circle(80, 34, 6, YELLOW)
    canvas.draw_line(INK, 0.7, (80, 30), (80, 34), (83, 35.5))
    for x in (43, 52, 61, 94, 103, 112):
        for y in (53, 67):
            canvas.draw_box(x, y, 5, 9, "#6F94AC", 1)
    canvas.draw_box(75, 64, 10, 20, "#6B4A32", 4.5)
    canvas.draw_polygon("#F3E7C9", (70, 81), (90, 81), (102, 100), (58, 100))


def draw_town_hall(canvas: Canvas) -> None:
    draw_public_building(canvas, "#F2D7A6")
    objects.draw_flowers(canvas)


def draw_school(canvas: Canvas) -> None:
    draw_public_building(canvas, "#E9A58C")
    for x in (44, 56, 86, 106, 118):
        objects.draw_person(canvas, x, canvas.random.uniform(91, 96), 17)
