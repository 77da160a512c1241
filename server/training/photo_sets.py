"""Lists and renders the photos of every training set, real or synthetic."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageFilter
from scipy.ndimage import gaussian_filter

from composed_plates import ComposedPlate, compose_image, plan_composed_plates
from photos import Photo, load_image, load_mask, read_photos

REAL_SET_NAMES = ("foodseg103", "nutrition5k", "open-dishes", "public-domain-recipes", "not-food")
# The emptied plates are FoodSeg103 photos with their food erased.
SET_NAMES = (*REAL_SET_NAMES, "emptied-plates", "composed-plates")
EMPTIED_PLATE_STRIDE = 16


def list_photos(train_directory: Path, set_name: str) -> list[Photo]:
    if set_name == "composed-plates":
        return plan_composed_plates(train_directory)
    if set_name == "emptied-plates":
        sources = read_photos(train_directory, "foodseg103")[::EMPTIED_PLATE_STRIDE]
        return [Photo(set_name, source.directory, {**source.label, "foods": []}) for source in sources]
    return read_photos(train_directory, set_name)


def erase_food(image: Image.Image, mask: np.ndarray) -> Image.Image:
    """Fills the food pixels with a Gaussian-weighted mean of the background pixels."""
    food_mask = Image.fromarray((mask > 0).astype(np.uint8) * 255).filter(ImageFilter.MaxFilter(7))
    background_weights = (np.asarray(food_mask) == 0)[..., None] + 1e-9
    pixels = np.asarray(image.resize(food_mask.size))
    blur_options = {"sigma": (6, 6, 0), "truncate": 8}
    fill = gaussian_filter(pixels * background_weights, **blur_options) / gaussian_filter(
        background_weights, **blur_options
    )
    fill_image = Image.fromarray(fill.astype(np.uint8)).resize(image.size)
    return Image.composite(fill_image, image, food_mask.filter(ImageFilter.GaussianBlur(1)).resize(image.size))


def render_photo(photo: Photo) -> Image.Image:
    if isinstance(photo, ComposedPlate):
        return compose_image(photo)
    if photo.set_name == "emptied-plates":
        return erase_food(load_image(photo), load_mask(photo))
    return load_image(photo)
