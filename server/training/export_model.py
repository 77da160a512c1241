"""Joins the weightless encoder graph and the trained heads into the ONNX model that the server loads."""

import argparse
import json
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

from encoder import GRID_SIZE, OPSET_VERSION, build_encoder, load_tfjs_model
from extract_features import PROJECTION_FILE
from heads import HeadOutputs, Heads
from labels import CLASS_NAMES, CLASS_PRIORS

OUTPUT_DIRECTORY = Path(__file__).parent.parent / "data" / "reader"
OUTPUT_NAMES = ["class_probabilities", "cell_grams", "food_probability"]
MIN_FLOAT16_TENSOR_SIZE = 4096


class HeadEnsemble(nn.Module):
    def __init__(self, members: list[Heads], projection: dict[str, np.ndarray]) -> None:
        super().__init__()
        self.members = nn.ModuleList(members)
        self.register_buffer("projection_weight", torch.from_numpy(projection["weight"]))
        self.register_buffer("projection_bias", torch.from_numpy(projection["bias"]))
        self.register_buffer(
            "log_priors", torch.tensor([CLASS_PRIORS.get(name, 1.0) for name in CLASS_NAMES[1:]]).log()
        )

    def forward(self, activations: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        return self.average_members(activations.flatten(1, 2).sqrt() @ self.projection_weight + self.projection_bias)

    def average_members(self, features: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        outputs = HeadOutputs(*(torch.stack(values) for values in zip(*(member(features) for member in self.members))))
        food_fractions = outputs.cell_food_logits.sigmoid().mean(0)[..., None]
        class_probabilities = (outputs.class_logits + self.log_priors).softmax(-1).mean(0)
        return (
            torch.cat([1 - food_fractions, food_fractions * class_probabilities], -1),
            outputs.query_grams.mean(0),
            outputs.photo_food_logits.mean(0).sigmoid(),
        )


def load_ensemble(cache_directory: Path) -> HeadEnsemble:
    members = []
    for checkpoint_path in sorted(cache_directory.glob("heads-*.pt")):
        heads = Heads()
        heads.load_state_dict(torch.load(checkpoint_path))
        members.append(heads)
    return HeadEnsemble(members, dict(np.load(cache_directory / PROJECTION_FILE))).eval()


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    for tensor in graph.initializer:
        values = numpy_helper.to_array(tensor)
        if values.dtype == np.float32 and values.size >= MIN_FLOAT16_TENSOR_SIZE:
            stored_name = f"{tensor.name}_float16"
            graph.node.insert(0, helper.make_node("Cast", [stored_name], [tensor.name], to=TensorProto.FLOAT))
            tensor.CopyFrom(numpy_helper.from_array(values.astype(np.float16), stored_name))


def export_heads(ensemble: HeadEnsemble) -> onnx.GraphProto:
    activations = torch.zeros(1, GRID_SIZE, GRID_SIZE, len(ensemble.projection_weight))
    program = torch.onnx.export(
        ensemble,
        (activations,),
        input_names=["activations"],
        output_names=OUTPUT_NAMES,
        opset_version=OPSET_VERSION,
    )
    graph = program.model_proto.graph
    # The exporter records stack traces with local file paths.
    for node in graph.node:
        node.ClearField("metadata_props")
    store_weights_as_float16(graph)
    return graph


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cache_directory", type=Path)
    heads_graph = export_heads(load_ensemble(parser.parse_args().cache_directory))

    tfjs_model, _ = load_tfjs_model()
    model = build_encoder(tfjs_model)
    model.graph.node.extend(heads_graph.node)
    model.graph.initializer.extend(heads_graph.initializer)
    model.graph.ClearField("output")
    model.graph.output.extend(heads_graph.output)
    (OUTPUT_DIRECTORY / "plate.onnx").write_bytes(model.SerializeToString())
    (OUTPUT_DIRECTORY / "classNames.json").write_text(json.dumps(CLASS_NAMES, indent=2) + "\n")


if __name__ == "__main__":
    main()
