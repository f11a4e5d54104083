"""Saves a PyTorch model in the layout of Xenova's conversions."""

import json
import shutil
import tempfile
from pathlib import Path

import onnx
from onnxruntime.quantization import QuantType, quantize_dynamic
from optimum.exporters.onnx import onnx_export_from_model
from transformers import MarianConfig

WORD_START = {"type": "Metaspace", "replacement": "▁", "add_prefix_space": True}


def write_json(file, value):
    Path(file).write_text(json.dumps(value, ensure_ascii=False), encoding="utf-8")


def export_graphs(model, folder, opset=None, operators=None):
    (folder / "onnx").mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory() as scratch:
        task = "text2text-generation-with-past"
        onnx_export_from_model(model.eval(), scratch, opset, task=task, do_validation=False)
        for name in ["config.json", "generation_config.json"]:
            shutil.copy(f"{scratch}/{name}", folder)
        for name in ["encoder_model", "decoder_model_merged"]:
            quantized = folder / "onnx" / f"{name}_quantized.onnx"
            quantize_dynamic(
                f"{scratch}/{name}.onnx",
                quantized,
                op_types_to_quantize=operators,
                weight_type=QuantType.QInt8,
                per_channel=True,
                reduce_range=True,
                extra_options={"EnableSubgraph": True},
            )
            onnx.checker.check_model(quantized)


def write_tokenizer(folder, kind, model, specials, template, **config):
    """`specials` maps a piece to its id; in `template`, None stands for the text."""
    flags = dict.fromkeys(["single_word", "lstrip", "rstrip", "normalized"], False)
    single = [
        {"SpecialToken": {"id": piece, "type_id": 0}}
        if piece
        else {"Sequence": {"id": "A", "type_id": 0}}
        for piece in template
    ]
    tokenizer = {
        "added_tokens": [
            {"id": index, "content": piece, "special": True, **flags}
            for piece, index in specials.items()
        ],
        "normalizer": {"type": "Precompiled", "precompiled_charsmap": None},
        "pre_tokenizer": {
            "type": "Sequence",
            "pretokenizers": [{"type": "WhitespaceSplit"}, WORD_START],
        },
        "post_processor": {
            "type": "TemplateProcessing",
            "single": single,
            "pair": single,
            "special_tokens": {
                piece: {"id": piece, "ids": [specials[piece]], "tokens": [piece]}
                for piece in filter(None, template)
            },
        },
        "decoder": WORD_START,
        "model": model,
    }
    write_json(folder / "tokenizer.json", tokenizer)
    names = {"eos_token": "</s>", "unk_token": "<unk>", "pad_token": "<pad>"}
    write_json(folder / "tokenizer_config.json", {"tokenizer_class": kind, **names, **config})


def write_marian_tokenizer(folder, scores):
    """`scores` holds every piece in the order of its id."""
    ids = {piece: index for index, piece in enumerate(scores)}
    specials = {piece: ids[piece] for piece in ["</s>", "<unk>", "<pad>"]}
    # The real files say 2 as well, although their <unk> is 1.
    model = {"type": "Unigram", "unk_id": 2, "vocab": list(scores.items())}
    write_tokenizer(folder, "MarianTokenizer", model, specials, [None, "</s>"])


def shape(width, layers, heads):
    sizes = {"layers": layers, "attention_heads": heads, "ffn_dim": 4 * width}
    sides = ["encoder", "decoder"]
    return {
        "d_model": width,
        "scale_embedding": True,
        "dropout": 0.0,
        **{f"{side}_{name}": size for side in sides for name, size in sizes.items()},
    }


def marian_config(vocabulary_size, **sizes):
    pad = vocabulary_size - 1
    return MarianConfig(
        vocab_size=vocabulary_size,
        activation_function="swish",
        max_position_embeddings=512,
        max_length=512,
        eos_token_id=0,
        pad_token_id=pad,
        decoder_start_token_id=pad,
        bad_words_ids=[[pad]],
        **shape(**sizes),
    )
