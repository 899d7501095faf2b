import re
import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from dev.mail import InboxMailer
from dev.stack.processes import find_free_port
from octavo.accounts.models import SignInCode
from octavo.accounts.tasks import prune_sign_in_codes
from octavo.database import get_utc_now
from tests.support.accounts import create_signed_in_client, request_sync
from tests.support.assertions import assert_error, assert_field_error


@pytest.fixture
def email():
    return f"name-{uuid.uuid4().hex}@example.com"


@pytest.fixture
def request_code(client, stand_in, email):
    def request_and_read_code(**body):
        assert client.post("/auth/code", json={"email": email} | body).status_code == 202
        return re.search(r"\b\d{6}\b", stand_in.list_mail(email)[0]["text"])[0]

    return request_and_read_code


@pytest.fixture
def verify_code(app, email):
    def post_code(code, **body):
        return app.test_client().post("/auth/verify", json={"email": email, "code": code} | body)

    return post_code


def change_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


def test_mailed_code_gives_a_working_token(app, email, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    assert request_sync(create_signed_in_client(app, token))["user"]["email"] == email


def test_new_account_takes_the_locale_of_the_code_request(request_code, verify_code):
    assert verify_code(request_code(locale="pt-BR")).json["user"]["locale"] == "pt-BR"


def test_case_and_surrounding_spaces_do_not_create_a_second_account(
    email, request_code, verify_code
):
    variant = f" {email.upper()} "
    first_user = verify_code(request_code()).json["user"]

    second_user = verify_code(request_code(email=variant), email=variant).json["user"]

    assert second_user["id"] == first_user["id"]


@pytest.mark.parametrize(
    "digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "０１２３４５６７８９"]
)
def test_code_is_accepted_with_spaces_and_in_any_digits(digits, request_code, verify_code):
    typed_code = " ".join(digits[int(digit)] for digit in request_code())

    assert verify_code(typed_code).status_code == 200


@pytest.mark.parametrize(
    "typed_email", ["\u202aann@example.com\u202c", "ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ"]
)
def test_address_is_accepted_as_pasted_or_in_full_width(typed_email, client, stand_in):
    earlier_count = len(stand_in.list_mail("ann@example.com"))

    client.post("/auth/code", json={"email": typed_email})

    assert len(stand_in.list_mail("ann@example.com")) == earlier_count + 1


def test_wrong_code_is_refused(request_code, verify_code):
    assert_error(verify_code(change_code(request_code())), 401, "invalid_code")


def test_code_is_refused_for_another_address(request_code, verify_code):
    assert_error(verify_code(request_code(), email="other@example.com"), 401, "invalid_code")


def test_simultaneous_uses_of_a_code_succeed_once(request_code, verify_code):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(verify_code, [request_code()] * 6))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 5


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_is_valid_for_ten_minutes(age_minutes, expected_status, request_code, verify_code):
    code = request_code()

    with time_machine.travel(get_utc_now() + timedelta(minutes=age_minutes)):
        assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_void_the_code(wrong_count, expected_status, request_code, verify_code):
    code = request_code()
    with ThreadPoolExecutor(wrong_count) as executor:
        list(executor.map(verify_code, [change_code(code)] * wrong_count))

    assert verify_code(code).status_code == expected_status


def test_database_holds_neither_the_code_nor_the_address(session, email, request_code):
    code = request_code()

    row = session.execute(select(SignInCode.__table__)).one()

    assert not {code, email} & set(row)


def test_expired_codes_are_pruned(session, request_code):
    request_code()

    with time_machine.travel(get_utc_now() + timedelta(minutes=11)):
        prune_sign_in_codes()

    assert session.scalar(select(func.count()).select_from(SignInCode)) == 0


def test_sixth_code_for_one_address_is_rate_limited(client, email, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/code", json={"email": email})

    assert_error(response, 429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_one_client_is_rate_limited_across_addresses(client, override_settings):
    override_settings(sign_in_client_rate_limit="2/hour")

    statuses = [
        client.post(
            "/auth/code",
            json={"email": f"name{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        ).status_code
        for index in range(3)
    ]

    assert statuses == [202, 202, 429]


@pytest.mark.parametrize(
    "address", ["", "name", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_address_names_the_field(client, address):
    assert_field_error(client.post("/auth/code", json={"email": address}), "email")


def test_mail_outage_answers_503(client, email, override_services):
    override_services(mailer=InboxMailer(f"http://127.0.0.1:{find_free_port()}"))

    assert_error(client.post("/auth/code", json={"email": email}), 503, "service_unavailable")
