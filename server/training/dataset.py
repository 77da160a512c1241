"""Pairs the cached features with their targets."""

from pathlib import Path

import numpy as np
import torch
from torch.utils.data import Dataset

from extract_features import get_features_path
from labels import CANDIDATE_SETS
from photo_sets import SET_NAMES, list_photos
from targets import build_targets, sample_cell_labels

EMPTY_LABEL_MAP = np.zeros((1, 1), np.uint8)


class FeatureDataset(Dataset):
    """Yields one randomly chosen view of a photo."""

    def __init__(self, train_directory: Path, cache_directory: Path, view_count: int, is_validation: bool) -> None:
        self.features_by_set = {
            set_name: [
                np.load(get_features_path(cache_directory, set_name, index), mmap_mode="r")
                for index in range(view_count)
            ]
            for set_name in SET_NAMES
        }
        self.rows = [
            (row_index, photo, build_targets(photo))
            for set_name in SET_NAMES
            for row_index, photo in enumerate(list_photos(train_directory, set_name))
            if photo.is_validation == is_validation
        ]
        self.item_grams = np.zeros((len(self.rows), len(CANDIDATE_SETS)), np.float32)
        for index, (_, _, targets) in enumerate(self.rows):
            for set_index, grams in targets.grams_by_candidate_set.items():
                self.item_grams[index, set_index] = grams

    def __len__(self) -> int:
        return len(self.rows)

    def __getitem__(self, index: int) -> dict:
        row_index, photo, targets = self.rows[index]
        views = self.features_by_set[photo.set_name]
        view_index = int(torch.randint(len(views), ()))
        has_mask = targets.label_map is not None
        return {
            "features": np.array(views[view_index][row_index]),
            "cell_labels": sample_cell_labels(photo, targets.label_map if has_mask else EMPTY_LABEL_MAP, view_index),
            "has_mask": has_mask,
            "has_food": bool(photo.label["foods"]),
            "is_weighed": photo.set_name == "nutrition5k",
            "item_grams": self.item_grams[index],
            "kcal": np.float32(targets.kcal),
        }
