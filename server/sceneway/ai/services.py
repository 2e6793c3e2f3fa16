from dataclasses import dataclass

from sceneway.ai.language_model import LanguageModel
from sceneway.ai.settings import AiSettings
from sceneway.errors import ConfigurationError


@dataclass(frozen=True)
class AiServices:
    language_model: LanguageModel


def create_ai_services(settings: AiSettings) -> AiServices:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    if settings.llm_base_url is None or settings.llm_model is None:
        raise ConfigurationError("LLM_BASE_URL and LLM_MODEL must both be set.")
    return AiServices(LanguageModel(str(settings.llm_base_url), settings.llm_model, settings))
