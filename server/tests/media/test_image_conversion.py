from io import BytesIO

from PIL import ExifTags, Image

from tilia.media.images import convert_image


def convert_to_stored_image(content):
    return Image.open(BytesIO(convert_image(content).content))


def test_photo_with_a_malformed_exif_tag_is_stored_upright():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    make_tag, x_resolution_tag = b"\x01\x0f", b"\x01\x1a"
    # A resolution must be a number, and this one holds the maker's name.
    malformed_exif = exif.tobytes().replace(make_tag, x_resolution_tag)
    file = BytesIO()
    Image.new("RGB", (40, 30)).save(file, "JPEG", exif=malformed_exif, dpi=(72, 72))

    assert convert_to_stored_image(file.getvalue()).size == (30, 40)


def test_16_bit_grayscale_png_keeps_its_brightness():
    file = BytesIO()
    Image.new("I;16", (40, 30), 2**15).save(file, "PNG")

    assert convert_to_stored_image(file.getvalue()).getpixel((0, 0)) == (128, 128, 128)
