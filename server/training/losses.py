"""The training losses. Each function returns one value per photo."""

from functools import partial

import torch
from torch import Tensor, nn

from heads import HeadOutputs, select_cells
from labels import MEMBERSHIP_MATRIX, load_foods

EPSILON = 1e-6
# Class x candidate set, without the background class.
MEMBERSHIP = torch.from_numpy(MEMBERSHIP_MATRIX[1:])
KCAL_PER_GRAM = torch.tensor([food["per100g"]["kcal"] / 100 for food in load_foods().values()])
TYPICAL_PLATE_GRAMS = 250
TYPICAL_PLATE_KCAL = 300
USUAL_PORTION_LOSS_WEIGHT = 0.25
NON_FOOD_LOSS_WEIGHT = 2
MIN_FOOD_CELL_COUNT = 8

Batch = dict[str, Tensor]

compute_binary_loss = partial(nn.functional.binary_cross_entropy_with_logits, reduction="none")


def sum_class_grams(query_grams: Tensor, class_logits: Tensor) -> Tensor:
    return (query_grams[..., None] * class_logits.softmax(-1)).sum(1)


def compute_class_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    """Partial-label cross-entropy on the labelled food pixels of the query cells."""
    labels = select_cells(batch["cell_labels"], outputs.query_indices).long()
    label_probabilities = (outputs.class_logits.softmax(-1) @ MEMBERSHIP).gather(2, labels)
    is_food = labels > 0
    return -((label_probabilities + EPSILON).log() * is_food).sum((1, 2)) / (is_food.sum((1, 2)) + 1)


def compute_affinity_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    """Two food cells belong together when their centers have the same label."""
    center_labels = batch["cell_labels"][..., batch["cell_labels"].shape[-1] // 2]
    query_labels, cell_labels = select_cells(center_labels, outputs.query_indices)[..., None], center_labels[:, None]
    is_food_pair = (query_labels > 0) & (cell_labels > 0)
    losses = compute_binary_loss(outputs.affinity_logits, (query_labels == cell_labels).float())
    return (losses * is_food_pair).sum((1, 2)) / (is_food_pair.sum((1, 2)) + 1)


def compute_foreground_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    """Without a mask, only requires that a few cells show food."""
    mask_losses = compute_binary_loss(outputs.cell_food_logits, (batch["cell_labels"] > 0).float().mean(-1)).mean(1)
    coverage_losses = nn.functional.softplus(-outputs.cell_food_logits.topk(MIN_FOOD_CELL_COUNT).values).mean(1)
    return torch.where(batch["has_mask"], mask_losses, 0.1 * coverage_losses)


def compute_share_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    """Without a mask, the cross-entropy between the labelled and the predicted shares of the plate's grams."""
    class_grams = sum_class_grams(outputs.query_grams.detach(), outputs.class_logits)
    predicted_shares = class_grams @ MEMBERSHIP / (class_grams.sum(1, keepdim=True) + EPSILON)
    expected_shares = batch["item_grams"] / (batch["item_grams"].sum(1, keepdim=True) + EPSILON)
    return -(expected_shares * (predicted_shares + EPSILON).log()).sum(1) * ~batch["has_mask"]


def compute_portion_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    class_grams = sum_class_grams(outputs.query_grams, outputs.class_logits.detach())
    is_item = batch["item_grams"] > 0
    grams_error = ((class_grams @ MEMBERSHIP - batch["item_grams"]).abs() * is_item).sum(1)
    kcal_error = (class_grams @ KCAL_PER_GRAM - batch["kcal"]).abs()
    weights = torch.where(batch["is_weighed"], 1, USUAL_PORTION_LOSS_WEIGHT) * is_item.any(1)
    return weights * (0.5 * grams_error / TYPICAL_PLATE_GRAMS + kcal_error / TYPICAL_PLATE_KCAL)


def compute_detection_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    weights = torch.where(batch["has_food"], 1, NON_FOOD_LOSS_WEIGHT)
    return weights * compute_binary_loss(outputs.photo_food_logits, batch["has_food"].float())


def compute_total_loss(outputs: HeadOutputs, batch: Batch) -> Tensor:
    return (
        compute_class_loss(outputs, batch)
        + 2 * compute_affinity_loss(outputs, batch)
        + 3 * compute_foreground_loss(outputs, batch)
        + 0.7 * compute_share_loss(outputs, batch)
        + 1.5 * compute_portion_loss(outputs, batch)
        + 0.5 * compute_detection_loss(outputs, batch)
    )
