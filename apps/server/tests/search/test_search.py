from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from octavo.chat.models import Message, MessageRole, MessageStatus
from octavo.media.models import MediaItem, MediaType
from octavo.search.queries import RECENT_MESSAGE_COUNT, RESULT_LIMIT
from octavo.search_terms import build_search_terms
from tests.support.assertions import assert_field_error
from tests.support.chat import send_message
from tests.support.documents import insert_document, insert_transcript

PERSIAN_SEPARATORS = ["\N{ZERO WIDTH NON-JOINER}", " ", ""]


def search(account, query):
    response = account.client.get("/search", query_string={"query": query})
    assert response.status_code == 200, response.text
    return response.json["items"]


def read_highlights(result, field="snippet"):
    units = result[field].encode("utf-16-le")
    ranges = result[f"{field}Highlights"]
    return [units[2 * item["start"] : 2 * item["end"]].decode("utf-16-le") for item in ranges]


@pytest.fixture
def insert_song(account, session):
    def insert(prompt, lyrics=None):
        song = MediaItem(
            user_id=account.id,
            revision=1,
            type=MediaType.SONG,
            file_key="song.mp3",
            mime_type="audio/mpeg",
            prompt=prompt,
            lyrics=lyrics,
            search_terms=build_search_terms(account.id, prompt, lyrics),
        )
        session.add(song)
        session.commit()

    return insert


def test_message_result_names_its_conversation_and_message(account):
    sent = send_message(account, "Where do puffins nest?")

    locations = [(item["id"], item["messageId"]) for item in search(account, "puffins")]

    assert locations[0] == (sent.conversation_id, None)
    assert (sent.conversation_id, sent.start["question"]["id"]) in locations


def test_snippet_of_an_answer_has_no_markdown(account):
    send_message(account, "Where do puffins nest?")

    snippets = [item["snippet"] for item in search(account, "puffins") if item["messageId"]]

    assert len(snippets) == 2
    assert not any("*" in snippet or "#" in snippet for snippet in snippets)


def test_page_result_names_the_page_once(account):
    document_id = insert_document(account, ["Intro", "Puffins nest on cliffs. " * 200])

    [result] = search(account, "puffins")

    assert (result["type"], result["id"], result["page"]) == ("document", document_id, 2)


def test_transcript_result_names_the_second_of_its_segment(account):
    insert_transcript(account, {600: "Welcome back.", 612.5: "Puffins dive.", 620: "Thanks."})

    assert [item["startSec"] for item in search(account, "puffins")] == [612.5]


def test_file_name_is_searchable(account):
    insert_document(account, ["Text"], file_name="Tax_Report 2026.pdf")

    assert read_highlights(search(account, "report")[0], "title") == ["Report"]


@pytest.mark.parametrize(("query", "expected"), [("ballad", "A ballad"), ("tide", "The tide")])
def test_song_is_found_by_prompt_and_lyrics(account, insert_song, query, expected):
    insert_song("A ballad", "The tide")

    assert [item["snippet"] for item in search(account, query)] == [expected]


@pytest.mark.parametrize(
    ("text", "query", "expected_highlights"),
    [
        ("Un CAFÉ crème", "cafe CRÈME", ["CAFÉ", "crème"]),
        ("Die Straße endet", "strasse", ["Straße"]),
        ("Cafe\u0301 noir", "café", ["Café"]),
        ("🌊🌊 photosynthesis", "photosyn", ["photosyn"]),
        ("İstanbul ılık", "istanbul ILIK", ["İstanbul", "ılık"]),
        ("هذا كِتَابٌ جديد", "كتاب", ["كِتَابٌ"]),
        ("From 1990–1995 on", "1990-1995", ["1990–1995"]),
        ("Le cœur bat", "coeur", ["cœur"]),
        ("Це пʼять", "п'ять", ["пʼять"]),
        ("开源软件政策", "软件", ["软件"]),
        ("开源软件政策", "策", ["策"]),
        ("東京タワーに行く", "タワー", ["タワー"]),
        ("ﾊﾟﾘのｶﾞｲﾄﾞﾌﾞｯｸ", "ガイド", ["ｶﾞｲﾄﾞ"]),
        ("パリのガイドブック", "ｶﾞｲﾄﾞ", ["ガイド"]),
        ("パリのガイドブック", "カ\u3099イト\u3099", ["ガイド"]),
        ("این کتاب یک است", "كتاب يك", ["کتاب", "یک"]),
        ("در خانۀ ما", "خانه", ["خانۀ"]),
        ("بسم ٱلله", "الله", ["ٱلله"]),
        ("رشد ۳٫۵٪ بود", "3.5%", ["۳٫۵٪"]),
        ("Room 204", "٢٠٤", ["204"]),
        ("חיילי צה״ל", 'צה"ל', ["צה״ל"]),
        ("हाँ, ज़रूर", "हां जरूर", ["हाँ", "ज़रूर"]),
        ("De l´eau", "l’eau", ["l´eau"]),
        ("Роман «Идиот»", '"идиот"', ["«Идиот»"]),
        ("ช้างกินอ้อยทุกวัน", "อ้อย", ["อ้อย"]),
        ("Save 100% now", "100%", ["100%"]),
        ("Save 100% now", "%", ["%"]),
        ("Use snake_case here", "snake_case", ["snake_case"]),
        ("It’s “quoted” text", 'it\'s "quoted"', ["It’s", "“quoted”"]),
        ("a\\b & c:* !d", "a\\b & c:* !d", ["a\\b", "&", "c:*", "!d"]),
    ],
)
def test_match_is_found_and_highlighted(account, text, query, expected_highlights):
    insert_document(account, [text])

    assert read_highlights(search(account, query)[0]) == expected_highlights


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Save 100 coins", "100%"),
        ("Any text", "%"),
        ("snake-case", "snake_case"),
        ("软件和件政", "软件政"),
        ("ｶｲﾄ", "ガイド"),
        ("من تجربة", "منتج"),
        ("note book", "notebook"),
        ("Only puffins", "puffins gannets"),
        ("Any text", "\u200b"),
    ],
)
def test_similar_text_does_not_match(account, text, query):
    insert_document(account, [text])

    assert search(account, query) == []


@pytest.mark.parametrize("text_separator", PERSIAN_SEPARATORS)
@pytest.mark.parametrize("query_separator", PERSIAN_SEPARATORS)
def test_persian_word_matches_with_any_separator(account, text_separator, query_separator):
    word = f"نرم{text_separator}افزار"
    insert_document(account, [f"این {word} آزاد است"])

    [result] = search(account, f"نرم{query_separator}افزار آزاد")

    assert " ".join(read_highlights(result)) == f"{word} آزاد"


@pytest.mark.parametrize(("text_separator", "query_separator"), [("\u200c", " "), (" ", "\u200c")])
def test_persian_word_of_three_parts_matches(account, text_separator, query_separator):
    parts = ["نرم", "افزار", "ها"]
    insert_document(account, [text_separator.join(parts)])

    [result] = search(account, query_separator.join(parts))

    assert read_highlights(result) == [text_separator.join(parts)]


def test_snippet_of_a_long_text_shows_the_match(account):
    insert_document(account, ["Some words. " * 60 + "Puffins dive. " + "More words. " * 60])

    assert search(account, "puffins")[0]["snippet"].startswith("…Some words. Some words. Puffins")


@pytest.mark.parametrize(("match", "query"), [("Puffins", "puffins"), (".", ".")])
def test_ellipses_of_a_snippet_are_not_highlighted(account, match, query):
    insert_document(account, ["Some words " * 20 + match + " more words" * 20])

    assert read_highlights(search(account, query)[-1]) == [match]


@pytest.mark.parametrize("newer_message_count", [0, RECENT_MESSAGE_COUNT])
def test_newest_matching_messages_are_returned(account, session, newer_message_count):
    conversation_id = send_message(account, "Hello").conversation_id
    matching_texts = [f"Puffin {number}" for number in range(RESULT_LIMIT + 5)]
    session.add_all(
        Message(
            user_id=account.id,
            revision=1,
            conversation_id=conversation_id,
            position=position,
            role=MessageRole.USER,
            status=MessageStatus.DONE,
            content=text,
            search_terms=build_search_terms(account.id, text),
            created_at=datetime(2030, 1, 1, tzinfo=UTC) + timedelta(seconds=position),
        )
        for position, text in enumerate(matching_texts + ["Other"] * newer_message_count)
    )
    session.commit()

    snippets = [item["snippet"] for item in search(account, "puffin")]

    assert snippets == matching_texts[::-1][:RESULT_LIMIT]


def test_long_document_does_not_displace_another(account):
    short_document_id = insert_document(account, ["Puffins"])
    insert_document(account, ["Puffins"] * 40)

    assert short_document_id in [item["id"] for item in search(account, "puffins")]


def test_content_of_a_user_with_the_same_index_prefix_is_not_found(create_account, monkeypatch):
    monkeypatch.setattr("octavo.search_terms._build_scope_prefix", lambda _: "same")
    owner = create_account()
    send_message(owner, "Puffins")
    insert_document(owner, ["Puffins"], file_name="Puffins.pdf")
    insert_transcript(owner, {0: "Puffins"}, title="Puffins")

    assert search(create_account(), "puffins") == []


def test_deleted_content_is_not_found(account):
    paths = [
        f"/conversations/{send_message(account, 'Puffins').conversation_id}",
        f"/documents/{insert_document(account, ['Puffins'])}",
        f"/transcripts/{insert_transcript(account, {0: 'Puffins'})}",
    ]
    for path in paths:
        account.client.delete(path)

    assert search(account, "puffins") == []


@pytest.mark.parametrize("query", [" ", "a\x00", "a" * 201])
def test_invalid_query_is_refused(account, query):
    assert_field_error(account.client.get("/search", query_string={"query": query}), "query")


@settings(
    max_examples=40, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(st.text(st.characters(categories=["L", "M", "N", "P", "S", "Zs"]), max_size=20))
def test_any_text_finds_itself(create_account, text):
    account = create_account()
    insert_document(account, [f"word {text}"])

    assert len(search(account, f"word {text}")) == 1
