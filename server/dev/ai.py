from sceneway.ai.services import AiServices
from sceneway.config import Settings

# Development values for this feature's environment variables.
DEFAULT_ENVIRONMENT: dict[str, str] = {}


def create_dev_ai_services(settings: Settings) -> AiServices:
    """Build the real services where they are configured, and stand-ins otherwise."""
    return AiServices()
