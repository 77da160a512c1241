"""Caches the encoder's features of every training photo, reduced by PCA, one file per set and view."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import numpy as np
import onnxruntime
import scipy.linalg
from threadpoolctl import threadpool_limits

from augmentation import render_view
from encoder import create_encoder_session
from photo_sets import REAL_SET_NAMES, SET_NAMES, list_photos, render_photo
from photos import Photo

FEATURE_COUNT = 768
PROJECTION_FILE = "projection.npz"
PROJECTION_PHOTO_STRIDE = 14
PROJECTION_CELL_STRIDE = 3


def encode_view(session: onnxruntime.InferenceSession, photo: Photo, view_index: int) -> np.ndarray:
    """Returns the square roots of the activations, cell x channel."""
    pixels = render_view(photo, render_photo(photo), view_index)
    (activations,) = session.run(None, {"pixels": pixels[None]})
    return np.sqrt(activations.reshape(-1, activations.shape[-1]))


def fit_projection(samples: np.ndarray) -> dict[str, np.ndarray]:
    """Standardization, PCA and partial whitening as one affine map with a mean output variance of 1."""
    mean = samples.mean(axis=0)
    deviations = samples.std(axis=0)
    deviations += 0.3 * deviations.mean()
    standardized = (samples - mean) / deviations
    covariance = standardized.T @ standardized / len(samples)
    top_indices = [len(mean) - FEATURE_COUNT, len(mean) - 1]
    variances, components = scipy.linalg.eigh(covariance, subset_by_index=top_indices)
    gains = variances**-0.35
    gains /= np.sqrt(np.mean(variances * gains**2))
    weight = (components * gains / deviations[:, None]).astype(np.float16).astype(np.float32)
    return {"weight": weight, "bias": -mean @ weight}


def extract_view(session: onnxruntime.InferenceSession, projection: dict, view_index: int, photo: Photo) -> np.ndarray:
    return (encode_view(session, photo, view_index) @ projection["weight"] + projection["bias"]).astype(np.float16)


def get_features_path(cache_directory: Path, set_name: str, view_index: int) -> Path:
    return cache_directory / f"{set_name}-{view_index}.npy"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("train_directory", type=Path)
    parser.add_argument("cache_directory", type=Path)
    parser.add_argument("--view-count", type=int, default=4)
    parser.add_argument("--thread-count", type=int, default=2)
    arguments = parser.parse_args()
    arguments.cache_directory.mkdir(parents=True, exist_ok=True)
    session = create_encoder_session()
    photos_by_set = {name: list_photos(arguments.train_directory, name) for name in SET_NAMES}

    with ThreadPoolExecutor(arguments.thread_count) as executor, threadpool_limits(1):
        projection_path = arguments.cache_directory / PROJECTION_FILE
        if not projection_path.exists():
            food_photos = [photo for name in REAL_SET_NAMES for photo in photos_by_set[name] if photo.label["foods"]]
            views = executor.map(partial(encode_view, session, view_index=0), food_photos[::PROJECTION_PHOTO_STRIDE])
            np.savez(projection_path, **fit_projection(np.concatenate(list(views))[::PROJECTION_CELL_STRIDE]))
        projection = dict(np.load(projection_path))

        for view_index in range(arguments.view_count):
            for set_name, photos in photos_by_set.items():
                output_path = get_features_path(arguments.cache_directory, set_name, view_index)
                if not output_path.exists():
                    features = executor.map(partial(extract_view, session, projection, view_index), photos)
                    np.save(output_path, np.stack(list(features)))
                    print(f"Wrote {output_path}", flush=True)


if __name__ == "__main__":
    main()
