"""Reads a photo set's labels, images and masks."""

import json
import zlib
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image

VALIDATION_MODULUS = 8


@dataclass(frozen=True)
class Photo:
    set_name: str
    directory: Path
    label: dict

    @property
    def name(self) -> str:
        return Path(self.label["file"]).stem

    @property
    def is_validation(self) -> bool:
        """Photos of one physical plate share a group. dev/eval/photoSets.ts applies the same rule."""
        return zlib.crc32(self.label.get("group", self.label["file"]).encode()) % VALIDATION_MODULUS == 0


def read_photos(train_directory: Path, set_name: str) -> list[Photo]:
    directory = train_directory / set_name
    lines = (directory / "labels.jsonl").read_text(encoding="utf-8").splitlines()
    return [Photo(set_name, directory, json.loads(line)) for line in lines]


def load_image(photo: Photo) -> Image.Image:
    return Image.open(photo.directory / photo.label["file"]).convert("RGB")


def load_mask(photo: Photo) -> np.ndarray:
    return np.array(Image.open(photo.directory / photo.label["mask"]))
