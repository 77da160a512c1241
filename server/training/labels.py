"""The model's classes, and the mapping from each photo set's labels to them."""

import json
import subprocess
import tomllib
from collections import defaultdict
from functools import cache
from pathlib import Path

import numpy as np

RECIPE_DIRECTORY = Path(__file__).parent
SOURCE_LABELS = tomllib.loads((RECIPE_DIRECTORY / "source_labels.toml").read_text(encoding="utf-8"))
REGION_LABELS = tomllib.loads((RECIPE_DIRECTORY / "region_labels.toml").read_text(encoding="utf-8"))
CLASS_PRIORS: dict[str, float] = {
    class_name: prior["weight"]
    for prior in tomllib.loads((RECIPE_DIRECTORY / "class_priors.toml").read_text(encoding="utf-8"))["prior"]
    for class_name in prior["classes"]
}

# A candidate set holds the classes that one label may stand for.
CandidateSet = tuple[str, ...]

# Every class after the first two is an id in the food table.
FOOD_IDS = sorted(set().union(*SOURCE_LABELS.values(), *REGION_LABELS.values()) - {"garnish", "any-food"})
CLASS_NAMES = ["background", "garnish", *FOOD_IDS]
ANY_FOOD: CandidateSet = tuple(CLASS_NAMES[1:])

PRINT_FOODS_SCRIPT = """
import { loadFoodTable } from '../src/foods/foodTable.ts';
console.log(JSON.stringify(loadFoodTable().everydayFoods));
"""


@cache
def load_foods() -> dict[str, dict]:
    """Returns the server's food for each class except the background."""
    command = ["node", "--import", "tsx", "--input-type=module", "--eval", PRINT_FOODS_SCRIPT]
    foods = {food["id"]: food for food in json.loads(subprocess.check_output(command, cwd=RECIPE_DIRECTORY))}
    return {"garnish": foods["parsley"]} | {food_id: foods[food_id] for food_id in FOOD_IDS}


def index_source_labels() -> dict[tuple[str, str], CandidateSet]:
    candidates: dict[tuple[str, str], CandidateSet] = defaultdict(tuple)
    for set_name, table in SOURCE_LABELS.items():
        for class_name, labels in table.items():
            for label in labels:
                candidates[set_name, label] += (class_name,)
    return dict(candidates)


CANDIDATES_BY_SOURCE_LABEL = index_source_labels()
CANDIDATES_BY_REGION: dict[tuple[int, str], CandidateSet] = {
    (photo_number, mask_class): ANY_FOOD if class_name == "any-food" else (class_name,)
    for mask_class, table in REGION_LABELS.items()
    for class_name, photo_numbers in table.items()
    for photo_number in photo_numbers
}

# The single-class sets come first, so the background has index 0 here too.
CANDIDATE_SETS = list(
    dict.fromkeys([*((name,) for name in CLASS_NAMES), ANY_FOOD, *CANDIDATES_BY_SOURCE_LABEL.values()])
)
MEMBERSHIP_MATRIX = np.array(
    [[name in candidates for candidates in CANDIDATE_SETS] for name in CLASS_NAMES], np.float32
)
