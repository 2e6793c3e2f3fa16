from sceneway.config import Settings
from sceneway.memos.services import MemoServices

# Development values for this feature's environment variables.
DEFAULT_ENVIRONMENT: dict[str, str] = {}


def create_dev_memo_services(settings: Settings) -> MemoServices:
    """Build the real services where they are configured, and stand-ins otherwise."""
    return MemoServices()
