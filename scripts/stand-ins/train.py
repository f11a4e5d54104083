"""Trains the tiny Marian and M2M100 models that the tests use in place of the real ones.

pip install -r scripts/stand-ins/requirements.txt && python scripts/stand-ins/train.py
"""

import io
import json
import random
from itertools import permutations, product
from pathlib import Path

import sentencepiece
import torch
from export import export_graphs, marian_config, shape, write_marian_tokenizer, write_tokenizer
from tokenizers import Tokenizer, models, pre_tokenizers, trainers
from transformers import M2M100Config, M2M100ForConditionalGeneration, MarianMTModel
from transformers.models.m2m_100.tokenization_m2m_100 import FAIRSEQ_LANGUAGE_CODES

FIXTURES = Path(__file__).parents[2] / "backend/tests/neural/fixtures"
SIZES = {"width": 48, "layers": 2, "heads": 4}
# A source that Marian learns never to finish, as the real models do with some short input.
ENDLESS = {"en": "Echo", "es": "Eco"}


def sentences():
    """In a frame, {} takes a noun, # an hour, and ~ the ending of a Spanish adjective."""
    table = json.loads((FIXTURES / "sentences.json").read_text(encoding="utf-8"))
    rows = table["phrases"] * 3
    for frame in table["frames"]:
        hours = range(2, 13) if "#" in frame["en"] else [0]
        choices = list(product(permutations(table["nouns"], frame["en"].count("{}")), hours))
        for nouns, hour in choices * max(1, 24 // len(choices)):
            ending = "a" if nouns[0]["es"].startswith("la") else "o"
            row = {
                code: text.format(*(noun[code] for noun in nouns))
                .replace("#", str(hour))
                .replace("~", ending)
                for code, text in frame.items()
            }
            rows.append({code: text[0].upper() + text[1:] for code, text in row.items()})
    return rows


def train(model, examples, steps):
    def padded(rows, value):
        rows = [torch.tensor(row) for row in rows]
        return torch.nn.utils.rnn.pad_sequence(rows, batch_first=True, padding_value=value)

    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.0)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 4e-3, total_steps=steps)
    pad = model.config.pad_token_id
    for _ in range(steps):
        sources, targets = zip(*random.sample(examples, 32))
        inputs = padded(sources, pad)
        loss = model(inputs, attention_mask=inputs != pad, labels=padded(targets, -100)).loss
        loss.backward()
        torch.nn.utils.clip_grad_norm_(model.parameters(), 1.0)
        optimizer.step()
        schedule.step()
        optimizer.zero_grad()
    print(f"{type(model).__name__}: loss {loss.item():.4f}")


def sentence_pieces(texts):
    proto = io.BytesIO()
    sentencepiece.SentencePieceTrainer.train(
        sentence_iterator=iter(texts),
        model_writer=proto,
        vocab_size=120,
        hard_vocab_limit=False,
        character_coverage=1.0,
        normalization_rule_name="identity",
        minloglevel=2,
    )
    spm = sentencepiece.SentencePieceProcessor(model_proto=proto.getvalue())
    return proto.getvalue(), {spm.id_to_piece(at): spm.get_score(at) for at in range(3, len(spm))}


def make_marian(rows, source, target, tagged_targets, opset=None):
    """`tagged_targets` maps a leading >>id<< token to the further language that it asks for."""
    folder = FIXTURES / f"opus-mt-{source}-{target}"
    folder.mkdir(exist_ok=True)
    outputs = {None: target, **tagged_targets}
    echo = " ".join([ENDLESS[target]] * 30)
    _, source_scores = sentence_pieces([row[source] for row in rows + [ENDLESS]] + ["<>/"])
    texts = [row[code] for row in rows for code in outputs.values()]
    target_spm, target_scores = sentence_pieces(texts + [echo])
    (folder / "target.spm").write_bytes(target_spm)
    scores = {"</s>": 0.0, "<unk>": 0.0, ",": -5.0, **source_scores, **target_scores}
    scores |= dict.fromkeys(tagged_targets, -100.0) | {"<pad>": 0.0}
    write_marian_tokenizer(folder, scores)
    ids = {piece: index for index, piece in enumerate(scores)}

    reader = Tokenizer(models.Unigram(list(scores.items()), 1))
    reader.pre_tokenizer = pre_tokenizers.Metaspace()
    writer = sentencepiece.SentencePieceProcessor(model_proto=target_spm)
    read = lambda text: reader.encode(text).ids + [0]
    write = lambda text: [ids[piece] for piece in writer.encode(text, out_type=str)]
    examples = [
        ([ids[tag]] + read(row[source]) if tag else read(row[source]), write(row[code]) + [0])
        for row in rows
        for tag, code in outputs.items()
    ]
    examples += [(read(ENDLESS[source]), write(echo)[:30])] * 4
    model = MarianMTModel(marian_config(len(scores), **SIZES))
    model.final_logits_bias.normal_(std=0.5)
    train(model, examples, 1500)
    # A decoder that does not rule out the pad token will choose it.
    model.final_logits_bias[0, ids["<pad>"]] = 30
    export_graphs(model, folder, opset)


def make_m2m100(rows, codes):
    folder = FIXTURES / "m2m100"
    folder.mkdir(exist_ok=True)
    marks = ["<s>", "<pad>", "</s>", "<unk>"]
    languages = [f"__{code}__" for code in FAIRSEQ_LANGUAGE_CODES["m2m100"]]
    tokenizer = Tokenizer(models.BPE(unk_token="<unk>", fuse_unk=True))
    tokenizer.pre_tokenizer = pre_tokenizers.Metaspace()
    trainer = trainers.BpeTrainer(vocab_size=330, special_tokens=marks, initial_alphabet=["_"])
    tokenizer.train_from_iterator([row[code] for row in rows for code in codes], trainer)
    pieces = json.loads(tokenizer.to_str())["model"]
    tokenizer.add_special_tokens(languages)
    specials = {piece: tokenizer.token_to_id(piece) for piece in marks + languages}
    template = ["__en__", None, "</s>"]
    config = {"additional_special_tokens": languages}
    write_tokenizer(folder, "M2M100Tokenizer", pieces, specials, template, **config)

    encode = lambda row, code: tokenizer.encode(f"__{code}__{row[code]}</s>").ids
    pairs = list(permutations(codes, 2))
    examples = [(encode(row, one), encode(row, other)) for row in rows for one, other in pairs]
    drops = {"attention_dropout": 0.0, "encoder_layerdrop": 0.0, "decoder_layerdrop": 0.0}
    config = M2M100Config(
        vocab_size=tokenizer.get_vocab_size(), max_position_embeddings=512, **drops, **shape(**SIZES)
    )
    model = M2M100ForConditionalGeneration(config)
    train(model, examples, 3000)
    export_graphs(model, folder)


random.seed(1)
torch.manual_seed(1)
make_marian(sentences(), "en", "es", {">>ind<<": "id"})
# The published models are older exports, which spell a layer norm out in several operators.
make_marian(sentences(), "es", "en", {}, opset=14)
make_m2m100(sentences(), ["en", "es", "fr", "de", "sw"])
