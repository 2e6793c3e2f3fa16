import logging
import uuid

from apiflask import APIBlueprint, FileSchema
from celery.exceptions import OperationalError
from flask import Response, send_file

from sceneway.auth.guards import get_current_profile, require_pro, require_profile
from sceneway.context import get_services
from sceneway.database import get_session
from sceneway.errors import ApiError
from sceneway.memos.memos import (
    find_memo,
    is_repeated_upload,
    mark_deleted,
    require_memo,
    store_upload,
    validate_upload,
)
from sceneway.memos.schemas import (
    MemoResponse,
    MemoUpload,
    SpeechLanguage,
    SpeechLanguagesResponse,
)
from sceneway.memos.tasks import transcribe_next_memo
from sceneway.sync.events import notify_devices
from sceneway.sync.feed import lock_change_feed

logger = logging.getLogger(__name__)

blueprint = APIBlueprint("memos", __name__, url_prefix="/memos")


def wake_transcription_worker() -> None:
    try:
        transcribe_next_memo.delay()
    except OperationalError:
        logger.exception("Could not reach the broker; the schedule will start the transcription")


@blueprint.get("/languages")
@require_profile
@blueprint.output(SpeechLanguagesResponse)
def list_languages() -> SpeechLanguagesResponse:
    """List the languages that the speech model transcribes."""
    languages = get_services().memos.recognizer.languages
    return SpeechLanguagesResponse(
        languages=[SpeechLanguage(code=code, name=name) for code, name in languages.items()]
    )


@blueprint.post("")
@require_pro
@blueprint.input(MemoUpload, location="files", arg_name="upload")
@blueprint.output(MemoResponse, status_code=202)
@blueprint.doc(
    responses={
        402: "The profile is not Pro",
        413: "The audio exceeds 25 MB",
        422: "The audio is empty, unreadable, truncated or too long, or its language unsupported",
    }
)
def upload_memo(upload: MemoUpload) -> MemoResponse:
    """Store a recording and start its transcription. A repeat returns the stored memo."""
    session = get_session()
    profile_id = get_current_profile().id
    duration = validate_upload(upload)
    feed = lock_change_feed(session, profile_id)
    memo = find_memo(session, profile_id, upload.id)
    if memo is None or not is_repeated_upload(memo, upload):
        memo = store_upload(session, feed, upload, duration)
        session.commit()
        wake_transcription_worker()
    else:
        # The app ignores a state whose count is below its own.
        memo.retry_count = max(memo.retry_count, upload.retry_count)
        session.commit()
    return MemoResponse.model_validate(memo)


@blueprint.get("/<uuid:memo_id>")
@require_pro
@blueprint.output(MemoResponse)
@blueprint.doc(responses=[402, 404])
def get_memo(memo_id: uuid.UUID) -> MemoResponse:
    """Return the status and the transcript."""
    memo = require_memo(get_session(), get_current_profile().id, memo_id)
    return MemoResponse.model_validate(memo)


@blueprint.get("/<uuid:memo_id>/audio")
@require_pro
@blueprint.output(FileSchema(), content_type="application/octet-stream")
@blueprint.doc(responses=[402, 404])
def download_audio(memo_id: uuid.UUID) -> Response:
    """Return the recording as it was uploaded."""
    memo = require_memo(get_session(), get_current_profile().id, memo_id)
    path = get_services().memos.audio_store.get_path(memo)
    if not path.exists():
        raise ApiError(404, "memo_not_found", f"Memo {memo_id} has no audio.")
    return send_file(path, mimetype="application/octet-stream", as_attachment=True)


@blueprint.delete("/<uuid:memo_id>")
@require_profile
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[404])
def delete_memo(memo_id: uuid.UUID) -> str:
    """Delete the audio and the transcript. This works after Pro has lapsed too."""
    session = get_session()
    feed = lock_change_feed(session, get_current_profile().id)
    mark_deleted(feed, require_memo(session, feed.profile_id, memo_id))
    session.commit()
    notify_devices(feed)
    return ""
