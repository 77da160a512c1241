"""Builds each photo's training targets: a label map where it has a mask, and its items with grams."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from PIL import Image

from augmentation import sample_homography, warp_image
from composed_plates import ComposedPlate, compose_label_map
from encoder import GRID_SIZE
from label_maps import build_label_map
from labels import CANDIDATE_SETS, CANDIDATES_BY_SOURCE_LABEL, load_foods
from photos import Photo

SAMPLES_PER_CELL_EDGE = 3
# A food with at least this share of a photo's food pixels is taken to be one usual portion.
FULL_PORTION_SHARE = 0.45
# The fraction of a composed plate that a whole meal covers.
FULL_PLATE_COVERAGE = 0.4


@dataclass(frozen=True)
class PhotoTargets:
    # The candidate set index of each pixel, or None for a photo with image-level labels only.
    label_map: np.ndarray | None
    grams_by_candidate_set: dict[int, float]
    kcal: float


def build_usual_portion_targets(label_map: np.ndarray | None, shares: dict[int, float]) -> PhotoTargets:
    """For a photo that was not weighed, derives grams from usual portions and shares of the food pixels."""
    grams_by_candidate_set = {}
    kcal = 0.0
    for set_index, share in shares.items():
        food = load_foods()[CANDIDATE_SETS[set_index][0]]
        grams = food["usualGrams"] * min(1, share / FULL_PORTION_SHARE)
        grams_by_candidate_set[set_index] = grams
        kcal += grams * food["per100g"]["kcal"] / 100
    return PhotoTargets(label_map, grams_by_candidate_set, kcal)


def build_masked_targets(label_map: np.ndarray, meal_pixel_count: float) -> PhotoTargets:
    set_indices, pixel_counts = np.unique(label_map[label_map > 0], return_counts=True)
    return build_usual_portion_targets(label_map, dict(zip(set_indices.tolist(), pixel_counts / meal_pixel_count)))


def build_weighed_targets(photo: Photo) -> PhotoTargets:
    grams_by_candidate_set: Counter[int] = Counter()
    for item in photo.label["items"]:
        if candidates := CANDIDATES_BY_SOURCE_LABEL.get((photo.set_name, item["name"])):
            grams_by_candidate_set[CANDIDATE_SETS.index(candidates)] += item["grams"]
    return PhotoTargets(None, grams_by_candidate_set, photo.label["kcal"])


def build_targets(photo: Photo) -> PhotoTargets:
    if not photo.label["foods"]:
        return PhotoTargets(np.zeros((1, 1), np.uint8), {}, 0)
    if photo.set_name == "nutrition5k":
        return build_weighed_targets(photo)
    if photo.set_name == "foodseg103":
        label_map = build_label_map(photo)
        return build_masked_targets(label_map, meal_pixel_count=np.count_nonzero(label_map))
    if isinstance(photo, ComposedPlate):
        label_map = compose_label_map(photo)
        plate_pixel_count = np.pi * photo.plate_radius**2 * label_map.size / 4
        return build_masked_targets(label_map, meal_pixel_count=FULL_PLATE_COVERAGE * plate_pixel_count)
    labelled_sets = [CANDIDATES_BY_SOURCE_LABEL.get((photo.set_name, label)) for label in photo.label["foods"]]
    shares = {CANDIDATE_SETS.index(candidates): 1 / len(labelled_sets) for candidates in labelled_sets if candidates}
    return build_usual_portion_targets(None, shares)


def sample_cell_labels(photo: Photo, label_map: np.ndarray, view_index: int) -> np.ndarray:
    """Returns the candidate set indices of a view, cell x sample."""
    homography = sample_homography(photo, view_index)
    size = GRID_SIZE * SAMPLES_PER_CELL_EDGE
    samples = np.asarray(warp_image(Image.fromarray(label_map), homography, size, Image.Resampling.NEAREST, 0))
    cells = samples.reshape(GRID_SIZE, SAMPLES_PER_CELL_EDGE, GRID_SIZE, SAMPLES_PER_CELL_EDGE).swapaxes(1, 2)
    return cells.reshape(GRID_SIZE**2, -1)
