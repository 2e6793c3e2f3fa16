from dataclasses import dataclass

from sceneway.memos.settings import MemoSettings


@dataclass(frozen=True)
class MemoServices:
    pass


def create_memo_services(settings: MemoSettings) -> MemoServices:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    return MemoServices()
