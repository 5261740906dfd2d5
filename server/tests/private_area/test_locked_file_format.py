"""Decrypts the app's version 1 fixture from docs/security.md alone, with none of the app's code."""

import json
import struct
import unicodedata
from base64 import b64decode
from pathlib import Path

import pytest
from argon2.low_level import Type, hash_secret_raw
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

FIXTURE_PATH = Path(__file__).parents[3] / "test/fixtures/locked-file-v1.json"
FIXTURE = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))
LOCK, ITEM, EXPECTED = FIXTURE["lock"], FIXTURE["item"], FIXTURE["expected"]


def decrypt_envelope(base64_envelope, *, key, purpose, owner_id):
    envelope = b64decode(base64_envelope)
    assert envelope[0] == 1
    associated_data = f"tuckaway/1/{purpose}/{owner_id}".encode()
    return AESGCM(key).decrypt(envelope[1:13], envelope[13:], associated_data)


def decrypt_content(content, key):
    header, body = content[:16], content[16:]
    magic, version, chunk_size, nonce_prefix = struct.unpack(">4sBI7s", header)
    assert (magic, version) == (b"TUCK", 1)
    stride = chunk_size + 16
    chunks = [body[offset : offset + stride] for offset in range(0, len(body), stride)]
    plaintext = b""
    for index, chunk in enumerate(chunks):
        nonce = nonce_prefix + struct.pack(">I?", index, index == len(chunks) - 1)
        plaintext += AESGCM(key).decrypt(nonce, chunk, header)
    return plaintext


@pytest.fixture(scope="module")
def kdf_output():
    parameters = LOCK["kdfParams"]
    return hash_secret_raw(
        unicodedata.normalize("NFC", FIXTURE["passphrase"]).encode(),
        b64decode(LOCK["salt"]),
        time_cost=parameters["passes"],
        memory_cost=parameters["memoryKib"],
        parallelism=parameters["parallelism"],
        hash_len=64,
        type=Type.ID,
    )


@pytest.fixture(scope="module")
def item_key(kdf_output):
    master_key = decrypt_envelope(
        LOCK["wrappedMasterKey"], key=kdf_output[:32], purpose="master-key", owner_id=LOCK["id"]
    )
    return decrypt_envelope(
        ITEM["wrappedKey"], key=master_key, purpose="item-key", owner_id=ITEM["id"]
    )


def test_proof_is_the_second_half_of_the_kdf_output(kdf_output):
    assert b64decode(LOCK["proof"]) == kdf_output[32:]


def test_content_decrypts(item_key):
    assert decrypt_content(b64decode(ITEM["content"]), item_key).decode() == EXPECTED["content"]


def test_metadata_decrypts(item_key):
    metadata = decrypt_envelope(
        ITEM["encryptedMetadata"], key=item_key, purpose="metadata", owner_id=ITEM["id"]
    )

    assert json.loads(metadata) == EXPECTED["metadata"]


def test_thumbnail_decrypts(item_key):
    thumbnail = decrypt_envelope(
        ITEM["encryptedThumbnail"], key=item_key, purpose="thumbnail", owner_id=ITEM["id"]
    )

    assert thumbnail.decode() == EXPECTED["thumbnail"]
