"""Converts a FoodSeg103 mask to a label map, which holds the candidate set index of each pixel."""

import json
from functools import cache
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw
from scipy import ndimage
from scipy.spatial import ConvexHull

from labels import ANY_FOOD, CANDIDATE_SETS, CANDIDATES_BY_REGION, CANDIDATES_BY_SOURCE_LABEL
from photos import Photo, load_mask

# A region with at least this fraction inside a composite dish's convex hull is a filling or a topping.
MIN_HULL_OVERLAP = 0.4
COMPOSITE_DISHES = {
    "hamburger", "turkey-sandwich", "grilled-cheese", "hot-dog", "chicken-burrito", "beef-tacos", "chicken-quesadilla",
    "cheese-pizza", "pepperoni-pizza", "pasta-with-tomato-sauce", "lasagna", "ramen", "sushi", "vegetable-soup",
}  # fmt: skip


def merge_composite_dishes(label_map: np.ndarray) -> np.ndarray:
    """Relabels fillings and toppings as their dish, so that a burger is not bread plus steak."""
    merged_map = label_map.copy()
    set_indices = np.unique(label_map[label_map > 0])
    dish_indices = [index for index in set_indices if COMPOSITE_DISHES.issuperset(CANDIDATE_SETS[index])]
    for dish_index in dish_indices:
        points = np.argwhere(ndimage.binary_dilation(label_map == dish_index, iterations=2))[:, ::-1]
        hull_image = Image.new("1", label_map.shape[::-1])
        ImageDraw.Draw(hull_image).polygon(points[ConvexHull(points).vertices].flatten().tolist(), fill=1)
        hull = np.asarray(hull_image)
        for set_index in np.setdiff1d(set_indices, dish_indices):
            components, component_count = ndimage.label(label_map == set_index)
            for component_index in range(1, component_count + 1):
                component = components == component_index
                if hull[component].mean() >= MIN_HULL_OVERLAP:
                    merged_map[component] = dish_index
    return merged_map


@cache
def load_mask_classes(set_directory: Path) -> dict[str, str]:
    return json.loads((set_directory / "classes.json").read_text())


def build_label_map(photo: Photo) -> np.ndarray:
    mask = load_mask(photo)
    label_map = np.zeros_like(mask)
    for mask_value in np.unique(mask[mask > 0]):
        mask_class = load_mask_classes(photo.directory)[str(mask_value)]
        source_candidates = CANDIDATES_BY_SOURCE_LABEL.get((photo.set_name, mask_class), ANY_FOOD)
        candidates = CANDIDATES_BY_REGION.get((int(photo.name), mask_class), source_candidates)
        label_map[mask == mask_value] = CANDIDATE_SETS.index(candidates)
    return merge_composite_dishes(label_map)
