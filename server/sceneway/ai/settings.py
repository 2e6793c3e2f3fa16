from pydantic_settings import BaseSettings


class AiSettings(BaseSettings):
    pass
