from collections.abc import Callable
from uuid import UUID

from backsheet.core.jobs import JobArgument
from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.pipeline.attempts import Attempt, report_failure
from backsheet.pipeline.drafting import process_draft
from backsheet.pipeline.jobs import PROCESS_DRAFT, RECOGNIZE_CHUNK, RECOVER_STALLED_DRAFTS, SPLIT_MEDIA
from backsheet.pipeline.recognition.chunks import recognize_chunk
from backsheet.pipeline.recognition.splitting import split_media
from backsheet.pipeline.recovery import recover_stalled_drafts


def create_step_handler(run_step: Callable[..., None]) -> Callable[..., None]:
    def handle_job(
        context: ServerContext, draft_id: UUID, processing_attempt: int, **arguments: JobArgument
    ) -> None:
        attempt = Attempt(draft_id, processing_attempt)
        with report_failure(context, attempt):
            run_step(context, attempt, **arguments)

    return handle_job


JOB_HANDLERS: JobHandlers = {
    PROCESS_DRAFT: create_step_handler(process_draft),
    SPLIT_MEDIA: create_step_handler(split_media),
    RECOGNIZE_CHUNK: create_step_handler(recognize_chunk),
    RECOVER_STALLED_DRAFTS: recover_stalled_drafts,
}
