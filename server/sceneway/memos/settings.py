from pydantic_settings import BaseSettings


class MemoSettings(BaseSettings):
    pass
