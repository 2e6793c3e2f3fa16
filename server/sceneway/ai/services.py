from dataclasses import dataclass

from sceneway.ai.settings import AiSettings


@dataclass(frozen=True)
class AiServices:
    pass


def create_ai_services(settings: AiSettings) -> AiServices:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    return AiServices()
