"""The trained part of the reader.

One cell's features are too noisy to classify. For each query cell the segmenter therefore finds the cells that show the
same item, and the classifier receives the mean of their features.
"""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from encoder import GRID_SIZE
from extract_features import FEATURE_COUNT
from labels import CLASS_NAMES

SEGMENTER_WIDTH = 96
EMBEDDING_WIDTH = 32
CLASSIFIER_WIDTH = 768
DETECTOR_WIDTH = 128
TRAINING_QUERY_COUNT = 10
INITIAL_CELL_GRAMS = 10
TYPICAL_FOOD_AREA = 30
POOLED_FEATURE_NORM = 12
CONTEXT_WEIGHT = 0.5
EPSILON = 1e-3


class HeadOutputs(NamedTuple):
    photo_food_logits: Tensor  # photo
    cell_food_logits: Tensor  # photo x cell
    query_indices: Tensor  # photo x query
    affinity_logits: Tensor  # photo x query x cell
    class_logits: Tensor  # photo x query x class, without the background
    query_grams: Tensor  # photo x query


def pool_features(weights: Tensor, features: Tensor) -> Tensor:
    return (weights / (weights.sum(-1, keepdim=True) + EPSILON)) @ features


def select_cells(values: Tensor, indices: Tensor) -> Tensor:
    return values[torch.arange(len(values))[:, None], indices]


class Segmenter(nn.Module):
    """Predicts each cell's food logit, relative thickness and an embedding that is close within one item."""

    def __init__(self) -> None:
        super().__init__()
        self.reduction = nn.Linear(FEATURE_COUNT, SEGMENTER_WIDTH)
        self.context = nn.Linear(SEGMENTER_WIDTH, SEGMENTER_WIDTH)
        self.neighborhood = nn.Conv2d(SEGMENTER_WIDTH, SEGMENTER_WIDTH, 3, padding=1, groups=SEGMENTER_WIDTH)
        self.mixer = nn.Linear(SEGMENTER_WIDTH, SEGMENTER_WIDTH)
        self.output = nn.Linear(SEGMENTER_WIDTH, 2 + EMBEDDING_WIDTH)
        self.position_gain = nn.Parameter(torch.tensor(0.15))

    def forward(self, features: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        cells = self.reduction(features)
        grid = cells.relu().unflatten(1, (GRID_SIZE, GRID_SIZE)).permute(0, 3, 1, 2)
        neighborhoods = self.neighborhood(grid).permute(0, 2, 3, 1).flatten(1, 2)
        cells = cells + (self.mixer(neighborhoods) + self.context(cells.mean(1, keepdim=True))).relu()
        outputs = self.output(cells)
        coordinates = torch.arange(GRID_SIZE, dtype=torch.float32)
        positions = self.position_gain * torch.cartesian_prod(coordinates, coordinates).expand(len(features), -1, -1)
        return outputs[..., 0], outputs[..., 1], torch.cat([outputs[..., 2:] / EMBEDDING_WIDTH**0.5, positions], -1)


class Heads(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.segmenter = Segmenter()
        self.affinity_bias = nn.Parameter(torch.tensor(3.0))
        # The principal components are in ascending order of variance, and the last ones start with the largest gain.
        self.feature_gains = nn.Parameter(torch.arange(FEATURE_COUNT + 10, 10, -1).div(FEATURE_COUNT) ** -0.17)
        self.item_layer = nn.Sequential(nn.Dropout(0.15), nn.Linear(FEATURE_COUNT, CLASSIFIER_WIDTH))
        self.photo_layer = nn.Sequential(nn.Dropout(0.5), nn.Linear(FEATURE_COUNT, CLASSIFIER_WIDTH))
        self.area_layer = nn.Linear(2, CLASSIFIER_WIDTH)
        self.classifier = nn.Sequential(nn.Dropout(0.5), nn.Linear(CLASSIFIER_WIDTH, len(CLASS_NAMES) - 1))
        self.log_density = nn.Linear(CLASSIFIER_WIDTH, 1)
        # A closer camera enlarges the food area, so each cell then holds fewer grams.
        self.area_exponent = nn.Parameter(torch.tensor(-0.4))
        self.food_detector = nn.Sequential(
            nn.Dropout(0.25), nn.Linear(2 * FEATURE_COUNT, DETECTOR_WIDTH), nn.ReLU(), nn.Linear(DETECTOR_WIDTH, 1)
        )
        self.peak_gain = nn.Parameter(torch.tensor(1.0))

    def normalize_features(self, pooled_features: Tensor) -> Tensor:
        return POOLED_FEATURE_NORM * nn.functional.normalize(pooled_features * self.feature_gains, dim=-1, eps=EPSILON)

    def choose_queries(self, food_fractions: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the query cells and the food area that each represents: a sample in training, else every cell."""
        photo_count, cell_count = food_fractions.shape
        if not self.training:
            return torch.arange(cell_count).expand(photo_count, -1), food_fractions
        query_areas = food_fractions.sum(1, keepdim=True) / TRAINING_QUERY_COUNT
        offsets = (torch.arange(TRAINING_QUERY_COUNT) + torch.rand(photo_count, TRAINING_QUERY_COUNT)) * query_areas
        return torch.searchsorted(food_fractions.cumsum(1), offsets).clamp(max=cell_count - 1), query_areas

    def forward(self, features: Tensor) -> HeadOutputs:
        cell_food_logits, thicknesses, embeddings = self.segmenter(features)
        food_fractions = cell_food_logits.detach().sigmoid()
        query_indices, query_areas = self.choose_queries(food_fractions)

        squared_distances = (select_cells(embeddings, query_indices)[:, :, None] - embeddings[:, None]).square().sum(-1)
        affinity_logits = self.affinity_bias - squared_distances
        item_weights = affinity_logits.sigmoid().square() * food_fractions[:, None]
        log_item_areas = ((item_weights.detach().sum(-1) + 1) / TYPICAL_FOOD_AREA).log()
        log_food_areas = ((food_fractions.sum(1, keepdim=True) + 1) / TYPICAL_FOOD_AREA).log().expand_as(log_item_areas)
        photo_features = self.normalize_features(features.mean(1, keepdim=True))
        items = nn.functional.relu(
            self.item_layer(self.normalize_features(pool_features(item_weights, features)))
            + CONTEXT_WEIGHT * self.photo_layer(photo_features)
            + self.area_layer(torch.stack([log_item_areas, log_food_areas], -1))
        )

        log_densities = 0.1 * (self.log_density(items)[..., 0] + select_cells(thicknesses, query_indices))
        query_grams = query_areas * INITIAL_CELL_GRAMS * (log_densities + self.area_exponent * log_food_areas).exp()
        detector_features = torch.cat([photo_features, pool_features(food_fractions[:, None], features)], -1)
        photo_food_logits = self.food_detector(detector_features)[:, 0, 0] + self.peak_gain * cell_food_logits.amax(1)
        return HeadOutputs(
            photo_food_logits, cell_food_logits, query_indices, affinity_logits, self.classifier(items), query_grams
        )
