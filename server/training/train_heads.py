"""Trains the heads on the cached features and saves a checkpoint in the cache directory."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch.utils.data import DataLoader, WeightedRandomSampler

from dataset import FeatureDataset
from heads import Heads
from losses import KCAL_PER_GRAM, MEMBERSHIP, compute_class_loss, compute_total_loss, sum_class_grams

BATCH_SIZE = 64
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.25
# Photos of a class with a smaller total share than this are oversampled.
COMMON_CLASS_PHOTO_COUNT = 80
MAX_OVERSAMPLING = 4


def compute_sampling_weights(dataset: FeatureDataset) -> np.ndarray:
    shares = dataset.item_grams / (dataset.item_grams.sum(1, keepdims=True) + 1e-6)
    class_weights = np.clip(np.sqrt(COMMON_CLASS_PHOTO_COUNT / (shares.sum(0) + 1)), 1, MAX_OVERSAMPLING)
    return np.maximum(1, shares @ class_weights)


@torch.no_grad()
def validate_heads(heads: Heads, dataset: FeatureDataset) -> str:
    heads.eval()
    class_losses, masked_hits, unmasked_hits, kcal_errors = [], [], [], []
    for batch in DataLoader(dataset, BATCH_SIZE):
        outputs = heads(batch["features"].float())
        class_grams = sum_class_grams(outputs.query_grams, outputs.class_logits)
        hits = MEMBERSHIP[class_grams.argmax(1), batch["item_grams"].argmax(1)]
        has_items = batch["item_grams"].sum(1) > 0
        class_losses.append(compute_class_loss(outputs, batch)[has_items & batch["has_mask"]])
        masked_hits.append(hits[has_items & batch["has_mask"]])
        unmasked_hits.append(hits[has_items & ~batch["has_mask"] & ~batch["is_weighed"]])
        kcal_errors.append((class_grams @ KCAL_PER_GRAM - batch["kcal"]).abs()[batch["is_weighed"]])
    metrics = {
        "class loss": class_losses,
        "FoodSeg103 largest food": masked_hits,
        "dish accuracy": unmasked_hits,
        "Nutrition5k kcal error": kcal_errors,
    }
    return ", ".join(f"{name} {torch.cat(values).mean():.3f}" for name, values in metrics.items())


def train_heads(training_set: FeatureDataset, epoch_count: int) -> Heads:
    heads = Heads()
    sampler = WeightedRandomSampler(compute_sampling_weights(training_set), len(training_set))
    loader = DataLoader(training_set, BATCH_SIZE, sampler=sampler, drop_last=True)
    parameter_groups = [
        {"params": [parameter for parameter in heads.parameters() if parameter.ndim > 1], "weight_decay": WEIGHT_DECAY},
        {"params": [parameter for parameter in heads.parameters() if parameter.ndim <= 1], "weight_decay": 0},
    ]
    optimizer = torch.optim.AdamW(parameter_groups, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, epoch_count * len(loader), pct_start=0.1)
    for epoch_index in range(epoch_count):
        for batch in loader:
            optimizer.zero_grad()
            compute_total_loss(heads(batch["features"].float()), batch).mean().backward()
            torch.nn.utils.clip_grad_norm_(heads.parameters(), 2)
            optimizer.step()
            schedule.step()
        print(f"Finished epoch {epoch_index + 1} of {epoch_count}", flush=True)
    return heads


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("train_directory", type=Path)
    parser.add_argument("cache_directory", type=Path)
    parser.add_argument("--view-count", type=int, default=4)
    parser.add_argument("--epoch-count", type=int, default=16)
    parser.add_argument("--thread-count", type=int, default=1)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()
    torch.set_num_threads(arguments.thread_count)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)

    directories = (arguments.train_directory, arguments.cache_directory)
    training_set = FeatureDataset(*directories, arguments.view_count, is_validation=False)
    validation_set = FeatureDataset(*directories, view_count=1, is_validation=True)
    heads = train_heads(training_set, arguments.epoch_count)
    torch.save(heads.state_dict(), arguments.cache_directory / f"heads-{arguments.seed}.pt")
    print(f"Validation: {validate_heads(heads, validation_set)}")


if __name__ == "__main__":
    main()
