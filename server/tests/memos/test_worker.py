from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from sceneway.database import get_session
from sceneway.memos.tasks import transcribe_next_memo
from sceneway.memos.transcription import MAX_RUN_COUNT, transcribe_oldest_memo
from tests.memos.recordings import transcribe


class WorkerKilled(BaseException):
    """Passes every handler, as a kill does."""


@pytest.fixture
def memo_id(app, device):
    """A memo whose message no worker receives."""
    app.extensions["celery"].conf.task_always_eager = False
    return transcribe(device)["id"]


@pytest.fixture
def run_worker(app):
    def run():
        with app.app_context():
            return transcribe_oldest_memo(get_session())

    return run


@pytest.fixture
def kill_worker(run_worker, recognizer):
    def kill():
        recognizer.on_call = Mock(side_effect=WorkerKilled)
        with pytest.raises(WorkerKilled):
            run_worker()
        recognizer.on_call = Mock()

    return kill


def run_in_thread(function):
    with ThreadPoolExecutor() as executor:
        return executor.submit(function).result()


def test_transcription_has_its_own_queue(app):
    route = app.extensions["celery"].amqp.router.route({}, transcribe_next_memo.name)

    assert route["queue"].name == "transcription"


def test_memo_of_a_killed_worker_is_taken_up(device, memo_id, kill_worker, run_worker):
    kill_worker()

    run_worker()

    assert device.get(f"/memos/{memo_id}").json["status"] == "done"


def test_memo_that_keeps_killing_workers_fails(device, memo_id, kill_worker, run_worker):
    for _ in range(MAX_RUN_COUNT):
        kill_worker()

    run_worker()

    assert device.get(f"/memos/{memo_id}").json["error"] == "transcription_failed"


def test_second_worker_skips_a_memo_in_progress(memo_id, recognizer, run_worker):
    second_results = []
    recognizer.on_call = lambda: second_results.append(run_in_thread(run_worker))

    run_worker()

    assert second_results == [False]


def test_recognizer_error_fails_the_memo(device, recognizer):
    recognizer.on_call = Mock(side_effect=RuntimeError)

    assert transcribe(device)["error"] == "transcription_failed"


def test_memo_deleted_during_transcription_gets_no_transcript(
    device, memo_id, recognizer, run_worker
):
    recognizer.on_call = lambda: run_in_thread(lambda: device.delete(f"/memos/{memo_id}"))

    run_worker()

    assert device.get(f"/memos/{memo_id}").json["transcript"] is None


def test_worker_outlasts_an_account_deletion(device, memo_id, recognizer, run_worker):
    recognizer.on_call = lambda: run_in_thread(lambda: device.delete("/account"))

    assert run_worker() is True
