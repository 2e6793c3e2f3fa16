from pydantic_settings import BaseSettings


class SyncSettings(BaseSettings):
    pass
