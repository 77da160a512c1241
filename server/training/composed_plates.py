"""Synthetic photos: FoodSeg103 regions pasted on a drawn plate.

The real training photos are mostly close-ups, while a phone photo shows a whole plate on a table. Coordinates here are
in [-1, 1].
"""

from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageFilter

from augmentation import create_generator, warp_image
from encoder import INPUT_SIZE
from label_maps import build_label_map
from labels import CANDIDATE_SETS, CLASS_NAMES, CLASS_PRIORS
from photos import Photo, load_image, read_photos

PLATE_COUNT = 2200
# Index: the number of items on a plate.
ITEM_COUNT_PROBABILITIES = (0.1, 0.28, 0.24, 0.23, 0.15)
MIN_REGION_AREA = 0.05
LABEL_MAP_SIZE = 64
EXCLUDED_CLASSES = {"garnish", "coffee", "tea", "milk", "orange-juice", "grape-juice", "fruit-smoothie"}


@dataclass(frozen=True)
class Region:
    photo: Photo
    class_index: int
    mask: np.ndarray


@dataclass(frozen=True)
class ComposedPlate(Photo):
    plate_radius: float
    table_photo: Photo
    # Each region, with the homography from plate coordinates to its photo's coordinates.
    placements: list[tuple[Region, np.ndarray]]

    @property
    def is_validation(self) -> bool:
        return False


def list_regions(photo: Photo) -> list[Region]:
    label_map = build_label_map(photo)
    class_indices = [index for index in np.unique(label_map[label_map > 0]).tolist() if len(CANDIDATE_SETS[index]) == 1]
    regions = [Region(photo, index, label_map == index) for index in class_indices]
    return [
        region
        for region in regions
        if region.mask.mean() >= MIN_REGION_AREA and CLASS_NAMES[region.class_index] not in EXCLUDED_CLASSES
    ]


def compute_homography(region: Region, center: np.ndarray, radius: float, angle: float) -> np.ndarray:
    """Maps the circle of `radius` around `center` onto the region's bounding box."""
    points = np.argwhere(region.mask)[:, ::-1]
    half_size = np.array(region.mask.shape[::-1]) / 2
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    linear = rotation * np.ptp(points, axis=0).mean() / (2 * radius) / half_size[:, None]
    region_center = (points.min(0) + points.max(0) + 1) / 2 / half_size - 1
    return np.vstack([np.column_stack([linear, region_center - linear @ center]), [0, 0, 1]])


def place_regions(
    regions: list[Region], plate_radius: float, generator: np.random.Generator
) -> list[tuple[Region, np.ndarray]]:
    """Centers a single region, and spaces several evenly on a ring."""
    ring_radius, radius_range = (0.05, (0.35, 0.8)) if len(regions) == 1 else (0.45, (0.27, 0.52))
    start_angle = generator.uniform(0, 2 * np.pi)
    placements = []
    for index, region in enumerate(regions):
        ring_angle = start_angle + 2 * np.pi * index / len(regions)
        center = plate_radius * ring_radius * np.array([np.cos(ring_angle), np.sin(ring_angle)])
        radius = plate_radius * generator.uniform(*radius_range)
        placements.append((region, compute_homography(region, center, radius, generator.normal(0, 0.7))))
    return placements


def plan_composed_plates(train_directory: Path) -> list[Photo]:
    food_photos, table_photos = (
        [photo for photo in read_photos(train_directory, set_name) if not photo.is_validation]
        for set_name in ("foodseg103", "not-food")
    )
    regions = [region for photo in food_photos for region in list_regions(photo)]
    class_names = [CLASS_NAMES[region.class_index] for region in regions]
    region_counts = Counter(class_names)
    weights = np.sqrt([CLASS_PRIORS.get(name, 1) / region_counts[name] for name in class_names])

    generator = np.random.default_rng(0)
    plates: list[Photo] = []
    for plate_index in range(PLATE_COUNT):
        item_count = generator.choice(len(ITEM_COUNT_PROBABILITIES), p=ITEM_COUNT_PROBABILITIES)
        region_indices = generator.choice(len(regions), item_count, p=weights / weights.sum())
        plate_radius = generator.uniform(0.65, 1.25)
        placements = place_regions([regions[index] for index in region_indices], plate_radius, generator)
        label = {"file": str(plate_index), "foods": [class_names[index] for index in region_indices]}
        table_photo = table_photos[plate_index % len(table_photos)]
        plates.append(ComposedPlate("composed-plates", train_directory, label, plate_radius, table_photo, placements))
    return plates


def warp_mask(region: Region, homography: np.ndarray, size: int) -> Image.Image:
    mask_image = Image.fromarray(region.mask.astype(np.uint8) * 255)
    return warp_image(mask_image, homography, size, Image.Resampling.BILINEAR, 0)


def compose_label_map(plate: ComposedPlate) -> np.ndarray:
    label_map = np.zeros((LABEL_MAP_SIZE, LABEL_MAP_SIZE), np.uint8)
    for region, homography in plate.placements:
        label_map[np.asarray(warp_mask(region, homography, LABEL_MAP_SIZE)) > 127] = region.class_index
    return label_map


def draw_disk(radius: float) -> Image.Image:
    mask = Image.new("L", (INPUT_SIZE, INPUT_SIZE))
    ImageDraw.Draw(mask).circle((INPUT_SIZE / 2, INPUT_SIZE / 2), radius * INPUT_SIZE / 2, fill=255)
    return mask.filter(ImageFilter.BoxBlur(1))


def sample_color(generator: np.random.Generator, brightness: float, tint: float) -> tuple[int, ...]:
    return tuple(min(255, int(value)) for value in brightness * generator.uniform(1 - tint, 1 + tint, 3))


def draw_table(plate: ComposedPlate, generator: np.random.Generator) -> Image.Image:
    """Blends a flat color with a stretched strip of a non-food photo, which resembles wood grain or cloth."""
    photo = load_image(plate.table_photo)
    strip_box = (0, photo.height * generator.uniform(0.5, 0.98), photo.width, photo.height)
    texture = photo.resize((INPUT_SIZE, INPUT_SIZE), box=strip_box).rotate(generator.choice([0, 90]))
    flat_color = Image.new("RGB", texture.size, sample_color(generator, generator.uniform(40, 220), tint=0.15))
    return Image.blend(texture, flat_color, generator.uniform(0, 0.7))


def compose_image(plate: ComposedPlate) -> Image.Image:
    generator = create_generator(plate, 0, "composition")
    image = draw_table(plate, generator)
    shadow_offset = generator.integers(-6, 7, 2).tolist()
    shadow_opacity = generator.uniform(0.25, 0.65)

    def paste_with_shadow(source: Image.Image | tuple[int, ...], mask: Image.Image, opacity: float) -> None:
        shadow = ImageChops.offset(mask, *shadow_offset).filter(ImageFilter.BoxBlur(6))
        image.paste("black", mask=shadow.point(lambda value: value * opacity))
        image.paste(source, mask=mask)

    is_white_plate = generator.random() < 0.7
    brightness_range, tint = ((170, 245), 0.03) if is_white_plate else ((40, 210), 0.4)
    plate_color = sample_color(generator, generator.uniform(*brightness_range), tint)
    paste_with_shadow(plate_color, draw_disk(plate.plate_radius), shadow_opacity)
    paste_with_shadow(plate_color, draw_disk(plate.plate_radius * generator.uniform(0.6, 0.9)), shadow_opacity / 3)
    for region, homography in plate.placements:
        food = warp_image(load_image(region.photo), homography, INPUT_SIZE, Image.Resampling.BILINEAR, plate_color)
        paste_with_shadow(food, warp_mask(region, homography, INPUT_SIZE), shadow_opacity)

    coordinates = np.linspace(-1, 1, INPUT_SIZE, dtype=np.float32)
    lighting = 1 + generator.uniform(-0.15, 0.15) * coordinates + generator.uniform(-0.15, 0.15) * coordinates[:, None]
    sensor_noise = generator.normal(0, generator.uniform(0, 0.012), lighting.shape)
    return Image.fromarray(np.clip(np.asarray(image) * (lighting + sensor_noise)[..., None], 0, 255).astype(np.uint8))
