import dataclasses

import pytest


class ScriptedRecognizer:
    """Returns `text`, after calling `on_call`."""

    def __init__(self):
        self.languages = {"en": "English", "ta": "Tamil"}
        self.text = "She leaves the notebook."
        self.called_languages = []
        self.on_call = lambda: None

    def recognize_speech(self, samples, language):
        self.called_languages.append(language)
        self.on_call()
        return self.text


@pytest.fixture
def recognizer():
    return ScriptedRecognizer()


@pytest.fixture
def services(services, recognizer):
    memo_services = dataclasses.replace(services.memos, recognizer=recognizer)
    return dataclasses.replace(services, memos=memo_services)


@pytest.fixture
def profile(create_profile):
    return create_profile("pro")


@pytest.fixture
def device(create_client, profile):
    return create_client(profile)


@pytest.fixture
def list_audio_files(settings):
    return lambda: [path for path in settings.media_directory.rglob("*") if path.is_file()]
