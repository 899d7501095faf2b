from uuid import UUID

from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.jobs import service
from octavo.jobs.models import Job, JobType
from octavo.jobs.schemas import CreateJobRequest, JobSchema, RetryJobRequest
from octavo.revisions import get_owned_row

blueprint = APIBlueprint("jobs", __name__)


@blueprint.post("/jobs")
@blueprint.auth_required(auth)
@blueprint.input(CreateJobRequest, arg_name="body")
@blueprint.output(JobSchema, 202)
def create_job(body: CreateJobRequest) -> JobSchema:
    """Generate an image, a photo edit, a video or a song."""
    job_input = body.root.input
    request = service.JobRequest(
        id=body.root.id,
        type=JobType(body.root.type),
        title=job_input.prompt,
        input=job_input.model_dump(mode="json", by_alias=False),
    )
    return JobSchema.model_validate(service.submit_job(get_current_user(), request))


@blueprint.get("/jobs/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(JobSchema)
def get_job(id: UUID) -> JobSchema:
    return JobSchema.model_validate(get_owned_row(Job, get_current_user().id, id))


@blueprint.post("/jobs/<uuid:id>/cancel")
@blueprint.auth_required(auth)
@blueprint.output(JobSchema)
def cancel_job(id: UUID) -> JobSchema:
    """Cancel and refund a job. A finished job is returned unchanged."""
    return JobSchema.model_validate(service.cancel_job(get_current_user().id, id))


@blueprint.post("/jobs/<uuid:id>/retry")
@blueprint.auth_required(auth)
@blueprint.input(RetryJobRequest, arg_name="body")
@blueprint.output(JobSchema, 202)
def retry_job(id: UUID, body: RetryJobRequest) -> JobSchema:
    """Submit a failed job's input as a new job."""
    return JobSchema.model_validate(service.retry_job(get_current_user(), id, body.id))
