"""Seeded views of a photo. View 0 is the photo as the server sees it; the others vary zoom, tilt and color."""

import zlib

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter

from encoder import INPUT_SIZE
from photos import Photo


def create_generator(photo: Photo, view_index: int, purpose: str) -> np.random.Generator:
    return np.random.default_rng(zlib.crc32(f"{photo.set_name}/{photo.name}/{view_index}/{purpose}".encode()))


def sample_homography(photo: Photo, view_index: int) -> np.ndarray:
    """Maps view coordinates to photo coordinates, both in [-1, 1]."""
    if view_index == 0:
        return np.eye(3)
    generator = create_generator(photo, view_index, "geometry")
    if photo.set_name == "nutrition5k":
        angle = generator.uniform(-np.pi, np.pi)
        field_of_view = np.exp(generator.uniform(np.log(0.58), np.log(1.15)))
        foreshortening = generator.uniform(0.85, 1.6)
    else:
        angle = generator.normal(0, 0.15) + generator.choice([0, np.pi / 2, -np.pi / 2], p=[0.8, 0.1, 0.1])
        field_of_view = np.exp(generator.uniform(np.log(0.65), np.log(1.4)))
        foreshortening = generator.uniform(0.9, 1.6)
    mirror = -1 if view_index % 2 else 1
    stretch = np.sqrt(foreshortening)
    scaling = np.diag([mirror * field_of_view / stretch, field_of_view * stretch, 1])
    scaling[2, 1] = generator.uniform(0, 0.15)
    shift_x, shift_y = generator.uniform(-0.12, 0.12, 2)
    rotation = np.array([[np.cos(angle), -np.sin(angle), shift_x], [np.sin(angle), np.cos(angle), shift_y], [0, 0, 1]])
    return rotation @ scaling


def warp_image(
    image: Image.Image, homography: np.ndarray, size: int, resample: Image.Resampling, fill: int | tuple[int, ...]
) -> Image.Image:
    from_view_pixels = np.array([[2 / size, 0, -1], [0, 2 / size, -1], [0, 0, 1]])
    half_width, half_height = image.width / 2, image.height / 2
    to_photo_pixels = np.array([[half_width, 0, half_width], [0, half_height, half_height], [0, 0, 1]])
    matrix = to_photo_pixels @ homography @ from_view_pixels
    coefficients = (matrix / matrix[2, 2]).flatten()[:8].tolist()
    return image.transform((size, size), Image.Transform.PERSPECTIVE, coefficients, resample, fillcolor=fill)


def render_view(photo: Photo, image: Image.Image, view_index: int) -> np.ndarray:
    if view_index == 0:
        return np.asarray(image.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BICUBIC))
    generator = create_generator(photo, view_index, "color")
    table_color = tuple(int(value) for value in generator.uniform(30, 220) * generator.uniform(0.8, 1.15, 3))
    view = warp_image(image, sample_homography(photo, view_index), INPUT_SIZE, Image.Resampling.BICUBIC, table_color)
    view = ImageEnhance.Color(view).enhance(generator.uniform(0.7, 1.2))
    if generator.random() < 0.25:
        view = view.filter(ImageFilter.GaussianBlur(generator.uniform(0.4, 1.1)))
    # Nutrition5k is underexposed, and the recipe photos are brighter than phone photos.
    exposure = generator.uniform(1, 1.7) if photo.set_name == "nutrition5k" else generator.uniform(0.7, 1.1)
    warmth = generator.normal(0.02, 0.06)
    channel_gains = exposure * np.array([1 + warmth, 1, 1 - warmth], np.float32)
    return np.clip(np.asarray(view) * channel_gains, 0, 255).astype(np.uint8)
