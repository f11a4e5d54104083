"""Makes the benchmark's models: python full_size.py T5_FOLDER OUTPUT_FOLDER

"marian" has opus-mt's shape and random weights. Its first cross-attention is set to copy the
source, so it writes as many tokens as it reads on every runtime, with no option to force that.
"""

import copy
import json
import shutil
import sys
from pathlib import Path

import ctranslate2
import torch
from export import export_graphs, marian_config, write_marian_tokenizer
from sentencepiece import sentencepiece_model_pb2
from transformers import AutoModelForSeq2SeqLM, MarianMTModel

VOCABULARY_SIZE, WIDTH, HEADS = 65001, 512, 8


def copying_marian(target_size):
    model = MarianMTModel(marian_config(VOCABULARY_SIZE, width=WIDTH, layers=6, heads=HEADS))
    model.requires_grad_(False)
    for name, weights in model.named_parameters():
        if name.endswith("bias"):
            weights.normal_(std=0.002)
        elif "layer_norm" in name:
            weights.normal_(mean=1, std=0.002)
        elif "layers" in name:
            weights.normal_(std=0.004)
    # These channels carry only the position's sines and cosines, for each head to match on.
    sines = torch.arange(32)
    position_channels = torch.cat([sines, sines + WIDTH // 2])
    embedding = model.model.shared.weight.normal_(std=0.08)
    # The slowest sine stays at zero, so subtracting it undoes a layer norm's shift.
    still_channel = WIDTH // 2 - 1
    embedding[:, position_channels] = embedding[:, still_channel] = 0
    embedding *= 1.7 / embedding.norm(dim=1, keepdim=True)
    embedding[-1] = 0
    attention = model.model.decoder.layers[0].encoder_attn
    matcher = torch.eye(WIDTH)[position_channels].repeat(HEADS, 1)
    matcher[:, still_channel] = -1
    attention.q_proj.weight += 14 * matcher
    attention.k_proj.weight += 14 * matcher
    attention.v_proj.weight += 2 * torch.eye(WIDTH)
    attention.out_proj.weight += 2 * torch.eye(WIDTH)
    model.final_logits_bias.normal_(std=0.01)
    # A trained model never writes a piece that only its source language has.
    model.final_logits_bias[0, target_size:] -= 30
    return model


class Converter(ctranslate2.converters.TransformersConverter):
    """Converts a model in memory, whose tokenizer is only a list of pieces."""

    def __init__(self, model, folder, pieces):
        super().__init__(str(folder))
        self.model, self.pieces = model, pieces
        self.eos_token, self.unk_token, self.pad_token = "</s>", "<unk>", "<pad>"

    def load_model(self, *_, **__):
        return self.model

    def load_tokenizer(self, *_, **__):
        return self

    def convert_ids_to_tokens(self, index):
        return list(self.pieces)[index]

    def get_vocab(self):
        return {piece: index for index, piece in enumerate(self.pieces)}


def save_baselines(model, folder, pieces):
    # The converter changes the weights in place.
    converter = Converter(copy.deepcopy(model), folder, pieces)
    converter.convert(folder / "ctranslate2", quantization="int8", force=True)
    # Tied to the embedding, the output layer is turned back into floats at every step.
    model.config.tie_word_embeddings = False
    model.lm_head.weight = torch.nn.Parameter(model.lm_head.weight * 1.001)
    export_graphs(model, folder, operators=["MatMul"])


t5_folder, output = map(Path, sys.argv[1:])
torch.manual_seed(1)
t5_scores = dict(json.loads((t5_folder / "tokenizer.json").read_bytes())["model"]["vocab"])

# As published, for the product to load.
marian = output / "opus-mt"
marian.mkdir(parents=True, exist_ok=True)
target = {"</s>": 0.0, "<unk>": 0.0} | dict(list(t5_scores.items())[3:32000])
source_only = {f"▁source{index}": -20.0 for index in range(VOCABULARY_SIZE - len(target) - 1)}
scores = target | source_only | {"<pad>": 0.0}
write_marian_tokenizer(marian, scores)
spm = sentencepiece_model_pb2.ModelProto(pieces=[{"piece": piece} for piece in target])
(marian / "target.spm").write_bytes(spm.SerializeToString())
copier = copying_marian(len(target))
export_graphs(copier, marian)

shutil.copytree(marian, output / "marian")
save_baselines(copier, output / "marian", scores)

(output / "t5").mkdir()
save_baselines(AutoModelForSeq2SeqLM.from_pretrained(t5_folder), output / "t5", t5_scores)
(output / "t5/tokenizer.json").write_bytes((t5_folder / "tokenizer.json").read_bytes())
config = {"tokenizer_class": "T5Tokenizer", "eos_token": "</s>", "pad_token": "<pad>"}
(output / "t5/tokenizer_config.json").write_text(json.dumps(config))
