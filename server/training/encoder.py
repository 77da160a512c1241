"""Converts the frozen MobileNetV2 of the nsfwjs package to an ONNX graph that holds no weights."""

import base64
import json
import math
import subprocess
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
from onnx import TensorProto, helper, numpy_helper

INPUT_SIZE = 320
GRID_SIZE = 10
OPSET_VERSION = 18
IR_VERSION = 10
# The external data path under which the server supplies the package's weights.
WEIGHTS_PATH = "encoder.bin"

# Layer name suffix -> average pooling size that reduces the layer's output to GRID_SIZE.
POOL_SIZE_BY_LAYER = {
    "expanded_conv_1/depthwise/depthwise": 8,
    "expanded_conv_3/depthwise/depthwise": 4,
    "expanded_conv_6/depthwise/depthwise": 2,
    "expanded_conv_10/depthwise/depthwise": 2,
    "expanded_conv_13/expand/Relu6": 2,
    "expanded_conv_13/depthwise/depthwise": 1,
    "expanded_conv_16/depthwise/depthwise": 1,
}

PRINT_MODEL_SCRIPT = """
import { MobileNetV2MidModel as model } from 'nsfwjs/models/mobilenet_v2_mid';
const [json, ...shards] = await Promise.all([model.modelJson, ...model.weightBundles].map((load) => load()));
console.log(JSON.stringify({ ...json.default, shards: shards.map((shard) => shard.default) }));
"""


def load_tfjs_model() -> tuple[dict, bytes]:
    """Returns the TensorFlow.js graph model and its concatenated weight shards."""
    command = ["node", "--input-type=module", "--eval", PRINT_MODEL_SCRIPT]
    model = json.loads(subprocess.check_output(command, cwd=Path(__file__).parent))
    return model, b"".join(base64.b64decode(shard) for shard in model["shards"])


class GraphBuilder:
    def __init__(self) -> None:
        self.nodes: list[onnx.NodeProto] = []
        self.initializers: list[TensorProto] = []

    def add_node(self, operator: str, inputs: list[str], **attributes: object) -> str:
        output = f"encoder_node_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, inputs, [output], **attributes))
        return output

    def add_scalar(self, value: float) -> str:
        name = f"encoder_scalar_{len(self.initializers)}"
        self.initializers.append(numpy_helper.from_array(np.array(value, np.float32), name))
        return name

    def add_external_weight(self, entry: dict) -> str:
        """Dequantizes the uint8 tensor at entry["offset"] of the external weights."""
        name = f"encoder_weight_{len(self.initializers)}"
        tensor = TensorProto(name=name, data_type=TensorProto.UINT8, dims=entry["shape"])
        tensor.data_location = TensorProto.EXTERNAL
        reference = {"location": WEIGHTS_PATH, "offset": entry["offset"], "length": math.prod(entry["shape"])}
        for key, value in reference.items():
            tensor.external_data.add(key=key, value=str(value))
        self.initializers.append(tensor)
        return self.add_dequantization(name, entry["quantization"]["scale"], entry["quantization"]["min"])

    def add_dequantization(self, source: str, scale: float, minimum: float) -> str:
        values = self.add_node("Cast", [source], to=TensorProto.FLOAT)
        scaled = self.add_node("Mul", [values, self.add_scalar(scale)])
        return self.add_node("Add", [scaled, self.add_scalar(minimum)])

    def add_convolution(self, node: dict, source: str, entries: dict[str, dict]) -> str:
        kernel_entry, bias_entry = (entries[name] for name in node["input"][1:])
        is_depthwise = node["op"] == "FusedDepthwiseConv2dNative"
        axis_order = [2, 3, 0, 1] if is_depthwise else [3, 2, 0, 1]
        kernel = self.add_node("Transpose", [self.add_external_weight(kernel_entry)], perm=axis_order)
        output = self.add_node(
            "Conv",
            [source, kernel, self.add_external_weight(bias_entry)],
            strides=[int(stride) for stride in node["attr"]["strides"]["list"]["i"][1:3]],
            auto_pad="SAME_UPPER",
            group=kernel_entry["shape"][2] if is_depthwise else 1,
        )
        fused_operators = [base64.b64decode(name) for name in node["attr"]["fused_ops"]["list"]["s"]]
        if b"Relu6" in fused_operators:
            return self.add_node("Clip", [output, self.add_scalar(0), self.add_scalar(6)])
        return output


def index_weight_entries(tfjs_model: dict) -> dict[str, dict]:
    """Adds each manifest entry's byte offset. Every tensor has one byte per value."""
    entries = {}
    offset = 0
    for entry in tfjs_model["weightsManifest"][0]["weights"]:
        entries[entry["name"]] = {**entry, "offset": offset}
        offset += math.prod(entry["shape"])
    return entries


def build_encoder(tfjs_model: dict) -> onnx.ModelProto:
    """Maps `pixels` (uint8, 1 x height x width x RGB) to `activations` (1 x row x column x channel)."""
    builder = GraphBuilder()
    entries = index_weight_entries(tfjs_model)
    planar_pixels = builder.add_node("Transpose", ["pixels"], perm=[0, 3, 1, 2])
    outputs: dict[str, str] = {}
    pooled_layers = []
    for node in tfjs_model["modelTopology"]["node"]:
        name = node["name"]
        if name.endswith("hub_input/Sub"):
            outputs[name] = builder.add_dequantization(planar_pixels, scale=2 / 255, minimum=-1)
        elif node["op"] == "AddV2":
            outputs[name] = builder.add_node("Add", [outputs[source] for source in node["input"]])
        elif node["op"] in ("_FusedConv2D", "FusedDepthwiseConv2dNative"):
            outputs[name] = builder.add_convolution(node, outputs[node["input"][0]], entries)
        if pool_size := POOL_SIZE_BY_LAYER.get(name.rpartition("MobilenetV2/")[2]):
            window = [pool_size, pool_size]
            pooled_layers.append(builder.add_node("AveragePool", [outputs[name]], kernel_shape=window, strides=window))
        if len(pooled_layers) == len(POOL_SIZE_BY_LAYER):
            break
    stacked_layers = builder.add_node("Concat", pooled_layers, axis=1)
    builder.nodes.append(helper.make_node("Transpose", [stacked_layers], ["activations"], perm=[0, 2, 3, 1]))
    graph = helper.make_graph(
        builder.nodes,
        "encoder",
        [helper.make_tensor_value_info("pixels", TensorProto.UINT8, [1, INPUT_SIZE, INPUT_SIZE, 3])],
        [helper.make_tensor_value_info("activations", TensorProto.FLOAT, [1, GRID_SIZE, GRID_SIZE, None])],
        builder.initializers,
    )
    return helper.make_model(graph, opset_imports=[helper.make_opsetid("", OPSET_VERSION)], ir_version=IR_VERSION)


def create_encoder_session() -> onnxruntime.InferenceSession:
    tfjs_model, weights = load_tfjs_model()
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.add_external_initializers_from_files_in_memory([WEIGHTS_PATH], [weights], [len(weights)])
    return onnxruntime.InferenceSession(build_encoder(tfjs_model).SerializeToString(), options)
