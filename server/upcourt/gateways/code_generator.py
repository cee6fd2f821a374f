import secrets
from typing import Protocol


class CodeGenerator(Protocol):
    def generate_code(self) -> str:
        """Return the six digits of an emailed one-time code."""


class RandomCodeGenerator:
    def generate_code(self) -> str:
        return f"{secrets.randbelow(1_000_000):06d}"
