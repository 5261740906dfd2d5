"""Selects tests by platform, not by capability, so that a misconfigured Linux host fails them."""

import sys

import pytest

requires_landlock = pytest.mark.skipif(
    sys.platform != "linux", reason="LibreOffice runs only under Landlock, a Linux feature"
)
requires_memory_limit = pytest.mark.skipif(
    sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS"
)
