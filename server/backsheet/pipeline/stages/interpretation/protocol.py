from typing import Protocol


class Interpreter(Protocol):
    pass
