"""The operations of the workload. Each takes a `Client` and raises on an unexpected response."""

import time
from uuid import uuid5

from tests.api.operations import create_valid_file
from tests.faults.client import is_delivered
from tests.support.chat import QUESTION
from tests.support.jobs import DEFAULT_INPUTS

SHARED_CONVERSATION_COUNT = 2
PROVIDER_ERROR_CODES = ("provider_error", "timeout")


def send_message(client, conversation_id=None, on_first_delta=None):
    message_id = client.create_id()
    body = {
        "conversationId": conversation_id or client.create_id(),
        "messageId": message_id,
        "content": f"{QUESTION} {message_id}",
    }
    return body, client.stream_answer("/chat", body, on_first_delta)


def continue_conversation(client):
    """Concurrent operations share these conversations, so one can stop the answer of another."""
    index = client.random.randrange(SHARED_CONVERSATION_COUNT)
    send_message(client, str(uuid5(client.account.id, str(index))))


def repeat_message(client):
    body, answer = send_message(client)
    assert client.stream_answer("/chat", body) == answer, "a repeat returned another answer"


def resume_answer(client):
    send_message(client, on_first_delta=lambda _answer_id: True)


def stop_answer(client):
    def request_stop(answer_id):
        client.send("POST", f"/messages/{answer_id}/stop")

    send_message(client, on_first_delta=request_stop)


def regenerate_answer(client):
    _, answer = send_message(client)
    path = f"/messages/{answer['id']}/regenerate"
    if is_delivered(client.stream_answer(path, {"messageId": client.create_id()})):
        client.ledger.deleted_message_ids.add(answer["id"])


def delete_conversation(client):
    body, answer = send_message(client)
    client.send("DELETE", f"/conversations/{body['conversationId']}")
    client.ledger.deleted_message_ids.update([body["messageId"], answer["id"]])


def read_answer_aloud(client):
    """The request is not repeated, so a charge without audio would remain."""
    _, answer = send_message(client)
    path = f"/messages/{answer['id']}/speech"
    response = client.send_once("POST", path, PROVIDER_ERROR_CODES, json={})
    if response and response.json()["url"]:
        client.ledger.narrated_answer_ids.add(answer["id"])


def dictate_message(client):
    """Every request is repeated, as after a lost response."""
    form = {"data": {"id": client.create_id()}, "files": {"file": create_valid_file("dictations")}}
    client.send("POST", "/dictations", allowed_codes=PROVIDER_ERROR_CODES, **form)
    if response := client.send("POST", "/dictations", allowed_codes=PROVIDER_ERROR_CODES, **form):
        client.ledger.dictated_texts.append(response.json()["text"])


def _submit_job(client, job_type, **job_input):
    body = {
        "id": client.create_id(),
        "type": job_type,
        "input": DEFAULT_INPUTS[job_type] | job_input,
    }
    job_id = client.send("POST", "/jobs", json=body).json()["id"]
    client.ledger.job_ids.add(job_id)
    return job_id


def _upload_file(client, resource):
    form = {"data": {"id": client.create_id()}, "files": {"file": create_valid_file(resource)}}
    return client.send("POST", f"/{resource}", **form).json()["id"]


def generate_image(client):
    _submit_job(client, "image")


def generate_video(client):
    _submit_job(client, "video")


def generate_song(client):
    _submit_job(client, "music")


def edit_photo(client):
    photo_id = _upload_file(client, "photos")
    client.ledger.photo_ids.add(photo_id)
    _submit_job(client, "image_edit", photoId=photo_id)


def upload_document(client):
    client.ledger.job_ids.add(_upload_file(client, "documents"))


def transcribe_audio(client):
    client.ledger.job_ids.add(_upload_file(client, "transcripts"))


def cancel_job(client):
    job_id = _submit_job(client, client.random.choice(["image", "video"]))
    time.sleep(client.random.random())
    client.send("POST", f"/jobs/{job_id}/cancel")


def sync_account(client):
    return client.send("GET", "/sync").json()


def retry_job(client):
    if jobs := [job for job in sync_account(client)["jobs"] if job["canRetry"]]:
        path = f"/jobs/{client.random.choice(jobs)['id']}/retry"
        # A failed document may have been deleted.
        options = {"json": {"id": client.create_id()}, "allowed_codes": ["not_found"]}
        if response := client.send("POST", path, **options):
            client.ledger.job_ids.add(response.json()["id"])


def delete_result(client):
    changes = sync_account(client)
    resources = ("media", "documents", "transcripts")
    if paths := [f"/{resource}/{row['id']}" for resource in resources for row in changes[resource]]:
        client.send("DELETE", client.random.choice(paths))


WEIGHTS_BY_OPERATION = {
    send_message: 12,
    continue_conversation: 14,
    repeat_message: 4,
    resume_answer: 5,
    stop_answer: 5,
    regenerate_answer: 4,
    delete_conversation: 2,
    read_answer_aloud: 6,
    dictate_message: 6,
    generate_image: 9,
    generate_video: 2,
    generate_song: 1,
    edit_photo: 2,
    upload_document: 3,
    transcribe_audio: 7,
    cancel_job: 4,
    retry_job: 5,
    delete_result: 4,
    sync_account: 5,
}
